jest.mock('expo-screen-capture', () => require('../modules/app-switcher'));
jest.mock('expo-local-authentication', () => require('../modules/sensor'));
