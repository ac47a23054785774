import type { PhotoFiles } from '../../src/platform/photos/photos';

function nullIfMissing(error: unknown) {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** A folder in the browser's private file system stands in for the one among the documents. */
export async function openPhotoFolder(name: string): Promise<PhotoFiles> {
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle(name, { create: true });
  const urls = new Map<string, string>();

  const fileAt = (path: string) =>
    folder.getFileHandle(path).then((handle) => handle.getFile(), nullIfMissing);

  return {
    async list() {
      const paths = [];
      for await (const path of folder.keys()) paths.push(path);
      return paths;
    },

    async read(path) {
      const file = await fileAt(path);
      return file && new Uint8Array(await file.arrayBuffer());
    },

    async write(path, jpeg) {
      const handle = await folder.getFileHandle(path, { create: true });
      await new Blob([jpeg.slice()]).stream().pipeTo(await handle.createWritable());
      urls.delete(path);
    },

    async remove(path) {
      await folder.removeEntry(path).catch(nullIfMissing);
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
