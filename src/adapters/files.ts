/* eslint-disable @typescript-eslint/require-await -- What expo-file-system throws must reject. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/files';

const OUTGOING_FOLDER = 'outgoing';
/** Where expo-document-picker copies what is picked, on both phones. */
const PICKED_FOLDER = 'DocumentPicker';

async function readPart(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);

  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const phoneFiles: Files = {
  async pick() {
    const picked = (await getDocumentAsync()).assets?.[0];
    if (!picked) return null;

    const file = new File(picked.uri);
    return {
      name: picked.name,
      sizeBytes: file.size,
      read: (offset, length) => readPart(file, offset, length),
    };
  },

  async share(outgoing) {
    const file = new File(Paths.cache, OUTGOING_FOLDER, outgoing.name);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);

    try {
      await outgoing.write(async (bytes) => handle.writeBytes(bytes));
    } catch (error) {
      file.delete();
      throw error;
    } finally {
      handle.close();
    }

    // The file stays, because on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType: outgoing.mimeType });
  },

  async clearTemporary() {
    for (const name of [OUTGOING_FOLDER, PICKED_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
