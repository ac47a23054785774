// Expo rewrites `import.meta`, which sqlite-wasm reads, to a global that it sets up only on pages.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
