jest.mock('expo-screen-capture', () => require('../app-switcher'));
jest.mock('expo-local-authentication', () => require('../sensor'));
