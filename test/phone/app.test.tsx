import { screen } from '@testing-library/react-native';
import { device } from '../support/modules/op-sqlite';
import {
  find,
  findText,
  install,
  launch,
  onboard,
  openTab,
  setAppState,
  start,
  tap,
  type,
} from './phone';

test('a new user logs a day, and finds it on the calendar after a restart', async () => {
  launch();
  await onboard();
  await tap(/January 7,/);

  await tap('Add food');
  await type('Search foods', 'ゴハン');
  await tap(/^Rice, /);
  await tap('Save');

  await tap('Add exercise');
  await tap(/^Walking to work/);
  await tap('Save');

  await tap('Log weight');
  await type('Weight', '59,5');
  await tap('Save');
  await findText('Weight saved');

  screen.unmount();
  launch();

  expect(
    await find(
      'button',
      /January 7, .*234 of 1,420 kcal, Exercise 125 kcal, within target, 59.5 kg/,
    ),
  ).toBeOnTheScreen();
  expect(await findText('1,311 kcal')).toBeOnTheScreen();
});

test.each([
  [[/^Profile and Goal/], 'Daily target'],
  [['Periods', /^Breakfast/, /^Starts/], 'Minute'],
  [['Colour Groups', 'New group'], 'Colour'],
  [['Exercise List', 'New activity'], 'Intensity'],
  [['Sources'], /Compendium/],
])('Settings opens %p', async (path, text) => {
  await start();
  await openTab('Settings');

  for (const name of path) await tap(name);

  expect(await findText(text)).toBeOnTheScreen();
});

test('a failed save keeps the form and says why, and works once there is room', async () => {
  await start();
  await tap('Add food');
  await tap(/^Rice, /);
  await type('Quantity', '1.5');

  device.isFull = true;
  await tap('Save');
  expect(await findText(/^Not saved. The phone’s storage is full/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1.5')).toBeOnTheScreen();

  device.isFull = false;
  await tap('Save');
  expect(await find('button', /^Rice, .*351 kcal/)).toBeOnTheScreen();
});

test('a diary from a newer release is refused with the reason', async () => {
  device.file('diary.db').exec('PRAGMA user_version = 999');
  launch();

  expect(await findText(/written by a newer version/)).toBeOnTheScreen();
});

test('a catalogue that could not be copied at launch is copied when it is needed', async () => {
  install(5);
  device.isFull = true;
  launch();
  await find('button', 'Add food');
  device.isFull = false;

  await tap('Add food');

  expect(await find('button', /^Rice, /)).toBeOnTheScreen();
});

test('while the catalogue cannot be copied, own foods are offered beside the reason', async () => {
  install(5);
  device.isFull = true;
  launch();
  await tap('Add food');

  expect(await findText('The food list could not be prepared')).toBeOnTheScreen();
  expect(await find('button', 'Add Stew')).toBeOnTheScreen();

  device.isFull = false;
  await tap('Try again');
  expect(await find('button', 'Add Rice')).toBeOnTheScreen();
});

test('bare kcal that have a quantity are edited as their total', async () => {
  install(
    3,
    `UPDATE foodEntries SET foodId = 'kcal', kcal = 250, quantity = 2 WHERE name = 'Stew'`,
  );
  launch();
  await openTab('Log');
  await tap(/^Stew, /);
  await screen.findByDisplayValue('500');
  await type('Calories', '300');
  await tap('Save');

  expect(await find('button', /^Stew, .*300 kcal/)).toBeOnTheScreen();
});

test('the Log tab moves on when the app returns on a later day', async () => {
  await start();
  await openTab('Log');
  await findText('Thu, Jan 7');

  jest.setSystemTime(new Date('2027-01-09T07:00+09:00'));
  await setAppState('active');

  expect(await find('button', 'Sat, Jan 9, Today')).toBeOnTheScreen();
});

test('a ＋ that fails says why, and can be tapped again', async () => {
  await start();
  await tap('Add food');
  await find('button', 'Add Rice');

  device.isFull = true;
  await tap('Add Rice');
  expect(await findText(/^Not saved/)).toBeOnTheScreen();

  device.isFull = false;
  await tap('Add Rice');
  expect(await findText('1 item · 234 kcal')).toBeOnTheScreen();
});
