jest.mock('expo-image-picker', () => require('../camera-roll'));
jest.mock('expo-image-manipulator', () => require('../camera-roll'));
