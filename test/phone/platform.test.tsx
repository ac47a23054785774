// What only a phone does, and so no contract with the stand-ins covers.
import { render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';
import { createPhoneServices } from '../../src/adapters/phone-services';
import { failureKindOf } from '../../src/domain/failure';
import { ToastHost } from '../../src/ui/toast';
import { device } from '../support/op-sqlite';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]),
}));

const IN_MEMORY = 2;

const { diaryFiles, catalogueFile, photoFiles, photoPicker } = createPhoneServices();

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

test('the app starts afresh when it is opened in another time zone, and only then', () => {
  const reload = (globalThis.expo.reloadAppAsync = jest.fn());
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  changeState('active');
  getCalendars.mockReturnValue([{ timeZone: 'Pacific/Honolulu' }]);
  changeState('background');
  expect(reload).not.toHaveBeenCalled();

  changeState('active');
  expect(reload).toHaveBeenCalledTimes(1);
});

test('a toast is drawn above the keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  render(<ToastHost />);

  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(300);
});
