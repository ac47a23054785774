require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@op-engineering/op-sqlite', () => require('../modules/op-sqlite'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { catalogueEdition: require('../modules/op-sqlite').shippedEdition() } },
}));

// It replaces requestAnimationFrame as it loads, which must happen before a test fakes the timers.
require('react-native-worklets');
