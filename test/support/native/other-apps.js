jest.mock('expo-document-picker', () => require('../modules/other-apps'));
jest.mock('expo-sharing', () => require('../modules/other-apps'));
jest.mock('expo-file-system/legacy', () => require('../modules/other-apps'));
jest.mock('expo-print', () => require('../modules/other-apps'));
