jest.mock('expo-camera', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');

  return {
    Camera: {
      getCameraPermissionsAsync: async () => ({ granted: true }),
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
    CameraView: (props) => createElement(View, { ...props, testID: 'camera' }),
  };
});
