/** A photo folder in memory. */
export function photoFolder() {
  const files = new Map();

  return {
    list: async () => [...files.keys()],
    read: async (path) => files.get(path) ?? null,
    write: async (path, jpeg) => void files.set(path, jpeg),
    remove: async (path) => void files.delete(path),
  };
}
