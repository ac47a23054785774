import { File, Paths } from 'expo-file-system';

/** What the document picker will offer, and what the share sheet was given. */
export const otherApps = {
  /** `{ name, bytes }`, or `null` to cancel. */
  toPick: null,
  /** `{ name, mimeType, bytes }` of the last file shared. */
  shared: null,
};

// What follows stands in for expo-document-picker and expo-sharing.

export async function getDocumentAsync() {
  if (!otherApps.toPick) return { canceled: true, assets: null };

  const copy = new File(Paths.cache, 'DocumentPicker', 'copy');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(otherApps.toPick.bytes);
  return { canceled: false, assets: [{ name: otherApps.toPick.name, uri: copy.uri }] };
}

export async function shareAsync(uri, { mimeType }) {
  const file = new File(uri);
  otherApps.shared = { name: file.name, mimeType, bytes: await file.bytes() };
}
