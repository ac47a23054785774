/* eslint-disable @typescript-eslint/require-await -- What expo-file-system throws must reject. */
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';
import { needingRoom, removeIfPresent } from './phone-disk';

const folder = () => new Directory(Paths.cache, 'transfers');

function newFile(name: string) {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

/** iOS hands over a copy that is the app's own, and Android an address in another app. */
async function takeIn(uri: string) {
  const file = newFile('picked');

  if (uri.startsWith('file:')) await new File(uri).move(file, { overwrite: true });
  // Not `File.copy`, which gives an empty file where the other app streams it.
  else await copyAsync({ from: uri, to: file.uri });
  return file;
}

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
    // The picker would copy it on the UI thread, which a large backup would freeze.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!picked) return null;

    const file = await needingRoom(() => takeIn(picked.uri));
    return {
      name: picked.name,
      sizeBytes: file.size,
      read: (offset, length) => readPart(file, offset, length),
    };
  },

  async share(outgoing) {
    const file = await needingRoom(() => newFile(outgoing.name));
    const handle = await needingRoom(() => file.open(FileMode.WriteOnly));

    try {
      await outgoing.write((bytes) => needingRoom(() => handle.writeBytes(bytes)));
    } catch (error) {
      file.delete();
      throw error;
    } finally {
      handle.close();
    }

    // The file stays, because on Android the receiving app may read it after the sheet has closed.
    await shareAsync(file.uri, { mimeType: outgoing.mimeType });
  },

  clearTemporary: async () => removeIfPresent(folder()),
};
