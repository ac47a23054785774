import { NavigationContainer } from '@react-navigation/native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Platform, Text } from 'react-native';
import { MIGRATIONS } from '../../../src/core/db/migrate';
import { phonePhotoFiles } from '../../../src/platform/photos/phone-photo-files';
import { ScreenBoundary } from '../../../src/ui/status/screen-boundary';
import { keychain } from '../../support/modules/keychain';
import { device } from '../../support/modules/op-sqlite';
import { otherApps } from '../../support/modules/other-apps';
import { find, findText, install, launch, openTab, setAppState, tap, type } from '../phone';

const JPEG = Uint8Array.of(255, 216, 255, 217);
const LOGGED_DAY = /January 7,.* of 1,420 kcal/;

test('a diary is shared as a backup, erased, and restored before onboarding', async () => {
  install(2);
  await phonePhotoFiles.write('lunch.jpg', JPEG);
  launch();
  await openTab('Settings');
  await tap(/^Backup and Data, No backup yet/);
  await tap('Back up now');
  await tap('I saved it');
  await find('heading', 'Last backup: Jan 7, 2027');
  expect(otherApps.shared.name).toBe('calorie-diary-2027-01-07.tar');

  keychain.items.set('passcode', { password: 'hash' }).set('purchaseKey', { password: 'key' });
  await tap('Erase all data');
  await tap('Erase');
  await find('button', 'Get started');
  expect([...keychain.items.keys()]).toEqual(['purchaseKey']);
  expect(await phonePhotoFiles.list()).toEqual([]);
  expect(new Directory(Paths.cache).list()).toEqual([]);

  otherApps.toPick = otherApps.shared;
  await tap('Restore from a backup');
  await tap('Choose a backup file');
  await tap('Restore');

  expect(await find('button', LOGGED_DAY)).toBeOnTheScreen();
  expect(await phonePhotoFiles.read('lunch.jpg')).toEqual(JPEG);
});

test('a share sheet that was closed without saving is no backup', async () => {
  install(2);
  launch();
  await openTab('Settings');
  await tap(/^Backup and Data/);
  await tap('Back up now');
  await tap('Not saved');
  screen.unmount();

  launch();
  await openTab('Settings');
  expect(await find('button', /^Backup and Data, No backup yet/)).toBeOnTheScreen();
});

async function damage(table) {
  const file = device.file('diary.db');
  const [{ rootpage } = { rootpage: 1 }] = await file
    .connect()
    .execute('SELECT rootpage FROM sqlite_schema WHERE name = ?', [table]);
  const start = (rootpage - 1) * 8192;
  file.write(file.bytes().fill(7, start, start + 100));
  return file;
}

test('damage to the index of the past alone is mended without a question', async () => {
  install(MIGRATIONS.length);
  await damage('pastMemoTokens_data');
  launch();
  await openTab('Search');
  await waitFor(() => expect(device.names().join()).toContain('damaged'));

  await find('button', LOGGED_DAY);
  await openTab('Search');
  await type('Search meals and memos', 'stew');
  expect(await find('button', /^Stew.*January 7/)).toBeOnTheScreen();
});

test('a diary that fails to be mended can still give way to a backup', async () => {
  install(MIGRATIONS.length, 'DROP TABLE customActivities');
  await damage('exerciseEntries');
  launch();

  expect(await find('button', 'Restore from a backup')).toBeOnTheScreen();
});

test.each([
  ['at launch', 'sqlite_schema'],
  ['only when the calendar is read', 'exerciseEntries'],
])('damage that shows %s leads to the copy taken on leaving the app', async (_, table) => {
  install(2);
  launch();
  await find('button', LOGGED_DAY);
  await setAppState('background');
  await waitFor(() => expect(device.names().join()).toContain('daily'));
  screen.unmount();

  const file = await damage(table);
  launch();

  await findText('The diary as it was on Jan 7, 2027 08:30');
  await tap('Use the latest safety copy');
  await tap('Restore');

  expect(await find('button', LOGGED_DAY)).toBeOnTheScreen();
  expect(device.file(device.names().find((name) => name.includes('damaged')))).toBe(file);
});

test('the app switcher is enough for a copy, and an unchanged diary is not copied again', async () => {
  install(MIGRATIONS.length);
  launch();
  await find('button', LOGGED_DAY);
  await setAppState('inactive');
  await waitFor(() => expect(device.names().join()).toContain('diary-1-daily'));

  await setAppState('background');
  await setAppState('active');
  // Work on the diary's files takes turns, so a second copy would be there before the backup is.
  await openTab('Settings');
  await tap(/^Backup and Data/);
  await tap('Back up now');
  await tap('I saved it');
  await find('heading', 'Last backup: Jan 7, 2027');
  expect(device.names().join()).toContain('diary-1-daily');

  await setAppState('background');
  await waitFor(() => expect(device.names().join()).toContain('diary-2-daily'));
});

test('a released diary opens with a copy beside it, and iCloud is spared the catalogue', async () => {
  install(1);
  device.file('catalogue.db');
  launch();

  await find('button', LOGGED_DAY);
  expect(device.names().join()).toContain('diary-1-update');
  await waitFor(() => expect(device.names().includes('catalogue.db')).toBe(Platform.OS !== 'ios'));
});

test('a screen that throws says so, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;

  function Fragile() {
    if (isBroken) throw new Error('Broken');
    return <Text>Mended</Text>;
  }

  render(
    <NavigationContainer>
      <ScreenBoundary>
        <Fragile />
      </ScreenBoundary>
    </NavigationContainer>,
  );
  await findText('This screen could not be shown');
  isBroken = false;
  await tap('Try again');

  expect(await findText('Mended')).toBeOnTheScreen();
});
