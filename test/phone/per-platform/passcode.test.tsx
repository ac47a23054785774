import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { saveCode } from '../../../src/core/lock/passcode-store';
import { createPhoneServices } from '../../../src/platform/phone-services';
import { appSwitcher } from '../../support/modules/app-switcher';
import { cameraRoll, launchCameraAsync } from '../../support/modules/camera-roll';
import { keychain } from '../../support/modules/keychain';
import { notificationCentre } from '../../support/modules/notifications';
import { device } from '../../support/modules/op-sqlite';
import { sensor } from '../../support/modules/sensor';
import { find, findText, install, launch, openTab, setAppState, tap, type } from '../phone';

const CODE = '0427';
const LOGGED_DAY = /January 7,.* of 1,420 kcal/;

const stored = () => JSON.parse(keychain.items.get('passcode').password);
const spoken = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();
const wait = (ms) => act(async () => jest.advanceTimersByTime(ms));

async function enter(code) {
  for (const digit of code) {
    const key = await findText(digit);
    await act(async () => fireEvent.press(key));
  }
}

async function leaveFor(seconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

function restart() {
  screen.unmount();
  launch();
}

/** The keypad is all that a screen reader can find. */
async function expectLocked() {
  await findText('Enter your passcode');

  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual([
    'Welcome back',
    'Enter your passcode',
    ...'1234567890',
    'Forgot your passcode?',
  ]);
}

beforeEach(async () => {
  sensor.seesOwner = false;
  notificationCentre.reset();
  install(2);
  await saveCode(createPhoneServices(), CODE);
});

test('30 s away locks over an open sheet, and unlocking returns to what was typed', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  launch();
  await expectLocked();
  expect(screen.queryByText('Calendar', { includeHiddenElements: true })).toBeNull();

  await enter(CODE);
  await openTab('Log');
  await tap('Add exercise');
  await tap(/^Kendama/);
  await type('Minutes', '47');
  await leaveFor(29);
  expect(screen.getByDisplayValue('47')).toBeVisible();

  dismissKeyboard.mockClear();
  await leaveFor(30);
  await expectLocked();
  expect(dismissKeyboard).toHaveBeenCalled();

  if (Platform.OS === 'android') {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(exitApp).toHaveBeenCalled();
  }

  await enter(CODE);
  expect(screen.getByDisplayValue('47')).toBeVisible();
});

test('a save that ends under the lock is neither shown nor spoken until the unlock', async () => {
  launch();
  await enter(CODE);
  await openTab('Log');
  await tap('Log weight');
  await type('Weight', '58');
  const save = await find('button', 'Save');

  AccessibilityInfo.announceForAccessibility.mockClear();
  await leaveFor(30);
  await act(async () => fireEvent.press(save));
  await waitFor(() => expect(save).not.toBeOnTheScreen());
  await expectLocked();
  expect(spoken()).toEqual([]);

  await enter(CODE);
  expect(await findText(spoken()[0])).toBeOnTheScreen();
});

test('a photo that took long enough to lock the app is kept', async () => {
  let shoot;
  launchCameraAsync.mockImplementationOnce(() => new Promise((resolve) => (shoot = resolve)));
  cameraRoll.toPick = [{ width: 640, height: 480 }];

  launch();
  await enter(CODE);
  await tap(/January 5,/);
  await tap('Write a memo');
  await tap('Take a photo');
  await leaveFor(90);
  await act(async () => shoot(launchCameraAsync()));
  await expectLocked();

  await enter(CODE);
  expect(await find('button', 'Photo 1 of 1')).toBeVisible();
});

test('a tapped alert opens Add Food after the unlock', async () => {
  launch();
  await enter(CODE);
  await openTab('Settings');
  await tap('Notifications');
  await userEvent.press(await find('switch', /^Dinner/));
  await waitFor(() => expect(notificationCentre.pending.size).toBe(64));

  await setAppState('background');
  await act(async () => notificationCentre.tap([...notificationCentre.pending.values()][0]));
  await leaveFor(30);
  await expectLocked();

  await enter(CODE);
  expect(screen.getByLabelText('Search foods')).toBeOnTheScreen();
});

test('the app switcher shows nothing of the diary, until the passcode is removed', async () => {
  launch();
  await enter(CODE);
  const day = await find('button', LOGGED_DAY);

  await setAppState('inactive');
  expect(day).not.toBeVisible();
  expect(appSwitcher.hidesApp).toBe(true);
  await setAppState('active');

  await openTab('Settings');
  await tap('Passcode');
  await tap('Remove passcode');
  await enter(CODE);
  await find('button', 'Set a passcode');
  expect(keychain.items.has('passcode')).toBe(false);
  expect(appSwitcher.hidesApp).toBe(false);
});

test('leaving while the first code is being saved counts as time away', async () => {
  keychain.items.delete('passcode');
  launch();
  await openTab('Settings');
  await tap('Passcode');
  await tap('Set a passcode');
  await enter(CODE);

  await setAppState('background');
  await enter(CODE);
  await waitFor(() => expect(appSwitcher.hidesApp).toBe(true));
  jest.setSystemTime(Date.now() + 30_000);
  await setAppState('active');

  await expectLocked();
});

test('the tries and the block outlast a restart, and a clock set back', async () => {
  launch();
  for (const code of ['1111', '2222', '3333', '4444']) await enter(code);
  await findText('Wrong passcode. 1 try left.');

  restart();
  await enter('5555');
  await wait(20_000);
  jest.setSystemTime(new Date('2027-01-07T01:00+09:00'));
  restart();
  await findText(/Try again in (3\d|40) s/);
  expect(await find('button', '1')).toBeDisabled();

  await wait(40_000);
  await enter(CODE);
  expect(await find('button', LOGGED_DAY)).toBeVisible();
});

test('a keychain that fails keeps the app locked, and can be tried again', async () => {
  keychain.isBroken = true;
  launch();
  await findText('Your diary stays locked for now');
  keychain.isBroken = false;
  await tap('Try again');
  await expectLocked();

  // A try that cannot be counted is not judged, and one that is cut short stays counted.
  const refuse = () => {
    throw new Error('The keystore is not available');
  };
  const write = jest.spyOn(keychain.items, 'set');
  write.mockImplementationOnce(refuse);
  await enter(CODE);
  await findText(/secure storage did not answer/);

  write
    .mockImplementationOnce(Map.prototype.set.bind(keychain.items))
    .mockImplementationOnce(refuse);
  await enter(CODE);
  expect(stored().wrongTries).toBe(1);

  await enter(CODE);
  expect(await find('button', LOGGED_DAY)).toBeVisible();
});

test('the passcode of an uninstalled app is cleared on the first launch', async () => {
  device.reset();
  launch();

  await find('button', 'Get started');
  expect(keychain.items.has('passcode')).toBe(false);
});

test('a damaged diary is recovered behind the lock, and keeps its passcode', async () => {
  launch();
  await expectLocked();
  await setAppState('background');
  await waitFor(() => expect(device.names().join()).toContain('daily'));
  screen.unmount();

  const file = device.file('diary.db');
  file.write(file.bytes().fill(7, 0, 100));
  launch();
  await expectLocked();
  await enter(CODE);
  await tap('Use the latest safety copy');
  await tap('Restore');
  await find('button', LOGGED_DAY);

  restart();
  await expectLocked();
});

test('the sensor, once allowed, unlocks for the owner and resets a forgotten code', async () => {
  sensor.seesOwner = true;
  launch();
  await expectLocked();
  await enter(CODE);
  await openTab('Settings');
  await tap('Passcode');
  await userEvent.press(await find('switch', /^Unlock with/));
  await enter(CODE);
  restart();
  await find('button', LOGGED_DAY);

  sensor.seesOwner = false;
  await leaveFor(30);
  await tap('Forgot your passcode?');
  await tap(/^Reset with/);
  await findText(/could not confirm/);

  sensor.seesOwner = true;
  await tap(/^Reset with/);
  await findText('Enter a new passcode');
  sensor.seesOwner = false;
  await leaveFor(30);
  await expectLocked();

  sensor.seesOwner = true;
  await tap('Forgot your passcode?');
  await tap(/^Reset with/);
  await enter('9999');
  await enter('9999');
  await find('button', LOGGED_DAY);

  sensor.seesOwner = false;
  restart();
  await enter('9999');
  await openTab('Settings');
  await tap('Passcode');
  await tap('Change passcode');
  sensor.seesOwner = true;
  await tap(/^Reset with/);
  expect(await findText('Enter a new passcode')).toBeVisible();
});
