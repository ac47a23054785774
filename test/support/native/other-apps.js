jest.mock('expo-document-picker', () => require('../other-apps'));
jest.mock('expo-sharing', () => require('../other-apps'));
jest.mock('expo-file-system/legacy', () => require('../other-apps'));
jest.mock('expo-print', () => require('../other-apps'));
