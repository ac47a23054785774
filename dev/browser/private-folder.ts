/** A folder in the browser's private file system, which is made if it is missing. */
export async function privateFolder(name: string) {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle(name, { create: true });
}
