import { screen, userEvent } from '@testing-library/react-native';
import { device } from '../support/modules/op-sqlite';
import { find, findText, install, launch, openTab, tap, type } from './phone';

const rowsOf = async (query) =>
  (await device.file('diary.db').connect().execute(query, [])).map(Object.values);

const measures = () => rowsOf('SELECT date, slot, value FROM measureEntries ORDER BY date');

async function openToday(...edits) {
  install(3, 'DELETE FROM bodyEntries', ...edits);
  launch();
  await openTab('Log');
}

async function takeSleepTo(day) {
  await tap(/^Sleep, 6.5/);
  await tap(/^Date,/);
  await userEvent.press(await find('radio', day));
}

test('a measure moves to another day and back with Undo, but another figure is another entry', async () => {
  await openToday();
  await takeSleepTo(/January 5,/);
  await tap('Save');
  await findText('Saved to Tue, Jan 5');
  expect(await measures()).toEqual([['2027-01-05', 'allDay', 6.5]]);

  await tap('Undo');
  await takeSleepTo(/January 4,/);
  await type(/^Sleep/, '8');
  await tap('Save');
  await findText('Saved to Mon, Jan 4');
  expect(await measures()).toEqual([
    ['2027-01-04', 'allDay', 8],
    ['2027-01-07', 'allDay', 6.5],
  ]);
});

test('after midnight, one tap makes a weight or a blood pressure last night’s', async () => {
  jest.setSystemTime(new Date('2027-01-08T00:30+09:00'));
  await openToday(
    'DELETE FROM measureEntries',
    "INSERT INTO measures (id) VALUES ('bloodPressure')",
  );

  await tap('Log weight');
  await type(/^Weight/, '60.4');
  await tap('Last night, Jan 7');
  expect(screen.queryByText('Last night, Jan 7')).toBeNull();
  await tap('Save');
  await findText('Saved to Thu, Jan 7');
  expect(await rowsOf('SELECT date, slot, weightKg FROM bodyEntries')).toEqual([
    ['2027-01-07', 'evening', 60.4],
  ]);

  await tap('Today');
  await tap(/^Blood pressure/);
  await type(/^Systolic/, '128');
  await type(/^Diastolic/, '82');
  await tap('Last night, Jan 7');
  await tap('Save');
  await find('button', 'Add food');
  expect(await measures()).toEqual([['2027-01-07', 'evening', 128]]);
});
