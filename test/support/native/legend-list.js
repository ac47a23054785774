// The real list. As it loads it looks for the new architecture, which phones have and Jest's preset
// does not announce. On the old one it would wait for a layout, and Jest makes none.
jest.mock('@legendapp/list/react-native', () => {
  globalThis.nativeFabricUIManager = {};
  const list = jest.requireActual('@legendapp/list/react-native');
  delete globalThis.nativeFabricUIManager;

  return list;
});
