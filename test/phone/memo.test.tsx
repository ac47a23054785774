import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';
import { phonePhotoFiles } from '../../src/platform/photos/phone-photo-files';
import { phonePhotoPicker } from '../../src/platform/photos/phone-photo-picker';
import { cameraRoll } from '../support/modules/camera-roll';
import { device } from '../support/modules/op-sqlite';
import { find, findText, launch, openTab, setAppState, start, tap, type } from './phone';

const LARGE = { width: 3024, height: 4032 };

beforeEach(() =>
  Object.assign(cameraRoll, { toPick: [LARGE], isCameraAllowed: true, endsApp: false }),
);

const hasCopies = () =>
  ['ImagePicker', 'ImageManipulator'].some((name) => new Directory(Paths.cache, name).exists);

async function openEditor() {
  await start();
  await tap(/January 7,/);
  await tap('Write a memo');
}

async function restartOnTheDay() {
  screen.unmount();
  launch();
  await tap(/January 7,/);
}

test.each([[LARGE], [null]])('the picker leaves no copy of the picture %j', async (picture) => {
  cameraRoll.toPick = [picture];
  await Promise.allSettled([phonePhotoPicker.pick('library', 1, '2027-01-07')]);

  expect(hasCopies()).toBe(false);
});

test('a photo from the camera is there after a restart, and its file goes after it', async () => {
  await openEditor();
  await tap('Take a photo');
  await find('button', 'Photo 1 of 1');

  await restartOnTheDay();
  await tap('Photo 1 of 1');
  await tap('Back');
  expect(await phonePhotoFiles.list()).toEqual([expect.stringMatching(/^[0-9a-f]+\.jpg$/)]);

  await tap('Write a memo');
  await tap('Delete');
  await tap('Delete');
  await findText('The memo was deleted');
  await setAppState('background');
  await waitFor(async () => expect(await phonePhotoFiles.list()).toEqual([]));
});

test('a photo reaches its memo though the app was ended while the camera was open', async () => {
  cameraRoll.endsApp = true;
  await openEditor();
  await tap('Take a photo');
  screen.unmount();

  launch();
  await findText('The photo you took was added to the memo for Thu, Jan 7');
  await restartOnTheDay();

  expect(await find('button', 'Photo 1 of 1')).toBeOnTheScreen();
  expect(hasCopies()).toBe(false);
});

test('a denied camera leads to the system settings', async () => {
  cameraRoll.isCameraAllowed = false;
  await openEditor();
  await tap('Take a photo');

  expect(await findText('Allow photo access to add pictures')).toBeOnTheScreen();
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('even too long a text survives the app being ended in the background', async () => {
  const text = 'あ'.repeat(2001);
  await openEditor();
  await type('Notes', text);

  await setAppState('background');
  await restartOnTheDay();

  expect(await findText(text)).toBeOnTheScreen();
});

test('steady typing is saved as it goes, so a kill loses only the last second', async () => {
  await openEditor();
  const field = await screen.findByPlaceholderText(/./);

  for (let length = 1; length <= 26; length += 1) {
    fireEvent.changeText(field, 'あ'.repeat(length));
    await act(() => jest.advanceTimersByTimeAsync(500));
  }
  await restartOnTheDay();

  expect(await findText(/^あ{24,26}$/)).toBeOnTheScreen();
});

test('a memo that cannot be saved says why, and is not left without a question', async () => {
  await openEditor();
  device.isFull = true;
  await type('Notes', 'Worth keeping');
  await tap('Back');
  await tap('Cancel');
  expect(await findText(/^Not saved. The phone’s storage is full/)).toBeOnTheScreen();

  device.isFull = false;
  await tap('Done');
  expect(await findText('Worth keeping')).toBeOnTheScreen();
});

test('the Search tab finds a memo by its reading', async () => {
  await openEditor();
  await type('Notes', '夜は唐揚げ');
  await tap('Done');
  await findText('Saved');
  await tap('Back');

  await openTab('Search');
  await type('Search meals and memos', 'からあげ');

  expect(await find('button', /^Memo, 夜は唐揚げ, Thursday, January 7/)).toBeOnTheScreen();
});
