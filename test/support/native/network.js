jest.mock('expo-network', () => require('../modules/network'));
