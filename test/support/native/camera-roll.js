jest.mock('expo-image-picker', () => require('../modules/camera-roll'));
jest.mock('expo-image-manipulator', () => require('../modules/camera-roll'));
