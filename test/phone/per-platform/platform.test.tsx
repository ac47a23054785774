// What only a phone does, and so no contract with the stand-ins covers.
import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { failureKindOf } from '../../../src/core/failures/failure';
import { createPhoneServices } from '../../../src/platform/phone-services';
import { ToastHost } from '../../../src/ui/overlays/toast';
import { notificationCentre } from '../../support/modules/notifications';
import { device } from '../../support/modules/op-sqlite';

const IN_MEMORY = 2;

const { diaryFiles, catalogueFile, photoFiles, photoPicker, barcodeCamera, notifications } =
  createPhoneServices();

beforeEach(() => device.reset());

test('SQLite needs no folder for temporary files', async () => {
  const diary = await diaryFiles.open('diary.db');

  expect(await diary.execute('PRAGMA temp_store', [])).toEqual([{ temp_store: IN_MEMORY }]);
});

test.each([
  [1e6, 'storageFull'],
  [1e9, null],
])('with %d bytes free, a failure worded in Japanese is %s', async (freeBytes, kind) => {
  device.isFull = true;
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(freeBytes);
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ファイルを保存できませんでした。');
  });

  const attempts = [
    catalogueFile.copy(),
    photoFiles.write('lunch.jpg', Uint8Array.of(1)),
    photoPicker.pick('camera', 1, '2027-01-07'),
  ];
  const kinds = await Promise.all(attempts.map((attempt) => attempt.catch(failureKindOf)));
  write.mockRestore();

  expect(kinds).toEqual([kind, kind, kind]);
});

describe('a granted permission is not asked for again', () => {
  test('to scan', async () => {
    expect(await barcodeCamera.requestAccess()).toBe(true);
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('to take a photo', async () => {
    expect(await photoPicker.pick('camera', 1, '2027-01-07')).toEqual([]);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('to alert', async () => {
    await notifications.nameChannel('Missed entries');
    await notifications.askPermission();
    await notifications.askPermission();

    expect(notificationCentre.timesAsked).toBe(1);
  });
});

test('a toast is drawn above the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});
