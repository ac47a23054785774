jest.mock('expo-network', () => require('../network'));
