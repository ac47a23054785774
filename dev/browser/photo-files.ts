import type { PhotoFiles } from '../../src/platform/photos/photos';
import { privateFolder } from './private-folder';

function nullIfMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A folder in the browser's private file system stands in for the one among the documents. */
export function photoFolder(name: string): PhotoFiles {
  let opened: Promise<FileSystemDirectoryHandle> | undefined;
  const folder = () => (opened ??= privateFolder(name));
  const urls = new Map<string, string>();

  const fileAt = async (path: string) =>
    (await folder()).getFileHandle(path).then((handle) => handle.getFile(), nullIfMissing);

  return {
    async list() {
      const paths = [];
      for await (const path of (await folder()).keys()) paths.push(path);
      return paths;
    },

    async read(path) {
      const file = await fileAt(path);
      return file && new Uint8Array(await file.arrayBuffer());
    },

    async write(path, jpeg) {
      const handle = await (await folder()).getFileHandle(path, { create: true });
      await new Blob([jpeg.slice()]).stream().pipeTo(await handle.createWritable());
      urls.delete(path);
    },

    async remove(path) {
      await (await folder()).removeEntry(path).catch(nullIfMissing);
    },

    async locate(path) {
      const file = await fileAt(path);
      if (!file) return null;

      const url = urls.get(path) ?? URL.createObjectURL(file);
      urls.set(path, url);
      return url;
    },
  };
}
