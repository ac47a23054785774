import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

/** What the document picker will offer, and what the share sheet was given. */
export const otherApps = {
  /** `{ name, bytes }`, or `null` to cancel. */
  toPick: null,
  /** `{ name, mimeType, bytes }` of the last file shared. */
  shared: null,
};

// What follows stands in for expo-document-picker, expo-file-system/legacy, expo-sharing and
// expo-print.

const PICKED_URI = Platform.select({
  ios: 'file:///mock/tmp/Inbox/copy',
  android: 'content://cloud.drive/document/1',
});

export const getDocumentAsync = jest.fn(async () => {
  if (!otherApps.toPick) return { canceled: true, assets: null };

  if (Platform.OS === 'ios') {
    const copy = new File(PICKED_URI);
    copy.create({ intermediates: true });
    copy.write(otherApps.toPick.bytes);
  }
  return { canceled: false, assets: [{ name: otherApps.toPick.name, uri: PICKED_URI }] };
});

export async function copyAsync({ from, to }) {
  if (from !== PICKED_URI) throw new Error(`Location '${from}' isn't readable.`);
  new File(to).write(otherApps.toPick.bytes);
}

export const readDirectoryAsync = async (uri) => new Directory(uri).list().map(({ name }) => name);

export async function deleteAsync(uri, { idempotent }) {
  const file = new File(uri);
  if (file.exists || !idempotent) file.delete();
}

export async function shareAsync(uri, { mimeType }) {
  const file = new File(uri);
  otherApps.shared = { name: file.name, mimeType, bytes: await file.bytes() };
}

export const printFolder = () => new Directory(Paths.cache, 'Print');

/** Its PDF is the HTML itself. */
export async function printToFileAsync({ html, width, height }) {
  if (width !== 595 || height !== 842) throw new Error('The paper is not A4.');

  const file = new File(printFolder(), '0F3A.pdf');
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}
