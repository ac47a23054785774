import type { Files } from '../../src/platform/files/files';
import { chooseFiles } from './choose-files';
import { privateFolder } from './private-folder';

const outgoingFolder = () => privateFolder('outgoing');

function download(file: File) {
  const link = { href: URL.createObjectURL(file), download: file.name };
  Object.assign(document.createElement('a'), link).click();
}

/** A file input stands in for the document picker, and a download for the share sheet. */
export const browserFiles: Files = {
  async pick() {
    const [file] = await chooseFiles();
    if (!file) return null;

    return {
      name: file.name,
      sizeBytes: file.size,
      read: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },

  async share(outgoing) {
    const handle = await (await outgoingFolder()).getFileHandle(outgoing.name, { create: true });
    const stream = await handle.createWritable();

    try {
      await outgoing.write((bytes) => stream.write(bytes.slice()));
    } catch (error) {
      await stream.abort();
      throw error;
    }

    await stream.close();
    download(await handle.getFile());
  },

  async clearTemporary() {
    const folder = await outgoingFolder();
    for await (const name of folder.keys()) await folder.removeEntry(name);
  },
};
