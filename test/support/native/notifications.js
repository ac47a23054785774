jest.mock('expo-notifications', () => require('../notifications'));
