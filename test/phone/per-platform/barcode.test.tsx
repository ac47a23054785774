import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, Platform } from 'react-native';
import { find, findText, setAppState, start, tap, type } from '../phone';

const findCamera = () => screen.findByTestId('camera');

/** The camera reports a code once for each frame that shows it. */
async function holdUp(data) {
  const camera = await findCamera();
  for (let frame = 0; frame < 3; frame += 1) fireEvent(camera, 'barcodeScanned', { data });
}

beforeEach(start);

test('a code that the camera reads is attached once, and known in either of its lengths', async () => {
  await tap('Scan a barcode');
  await holdUp('012345678900');
  await tap('Turn the light on');
  expect(await findCamera()).toHaveProp('enableTorch', true);

  await holdUp('012345678905');
  await findText('Which food has this barcode?');
  await tap('Add Natto');
  await findText('Added Natto');

  await tap('Scan a barcode');
  await holdUp('0012345678905');
  expect(await screen.findByDisplayValue('1')).toHaveProp('autoFocus', true);
  await type('Quantity', '2');
  await tap('Save');

  expect(await find('button', /^Natto, .*2 packs/)).toBeOnTheScreen();
});

test('without permission the number is typed, until the settings allow the camera', async () => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValueOnce({ granted: false });
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await tap('Scan a barcode');

  expect(await findText(/^Allow camera access/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Barcode number')).toHaveProp('autoFocus', true);

  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await setAppState('active');

  expect(await findCamera()).toBeOnTheScreen();
});

test('a code fills the frame from as far away as the lens needs to focus', async () => {
  const CODE_WIDTH_CM = 3.7;
  // A 24 mm lens, filming 16:9 upright.
  const WIDTH_SEEN_PER_CM = 0.82;
  const { nearestCm, greatestZoom } = Platform.select({
    ios: { nearestCm: 20, greatestZoom: 120 },
    android: { nearestCm: 10, greatestZoom: 1 },
  });

  await tap('Scan a barcode');
  const magnification = greatestZoom ** (await findCamera()).props.zoom;
  const frameShare = parseFloat(screen.getByTestId('aiming-frame').props.style.width) / 100;

  expect((CODE_WIDTH_CM * magnification) / (frameShare * WIDTH_SEEN_PER_CM)).toBeGreaterThan(
    nearestCm,
  );
});

test('a camera that cannot start gives way to typing', async () => {
  await tap('Scan a barcode');
  fireEvent(await findCamera(), 'mountError', { message: 'Camera could not be started' });

  expect(await findText(/can’t use a camera/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Barcode number'), '4901234567894');
  expect(await findText('Which food has this barcode?')).toBeOnTheScreen();
});
