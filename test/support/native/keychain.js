jest.mock('react-native-keychain', () => require('../modules/keychain'));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: async (algorithm, bytes) =>
    Uint8Array.from(require('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
