import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { getCalendars } from 'expo-localization';
import { device } from '../support/modules/op-sqlite';
import { otherApps } from '../support/modules/other-apps';
import { find, findText, install, launch, openTab, setAppState, tap, type } from './phone';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'en-US' }],
}));

const restart = (globalThis.expo.reloadAppAsync = jest.fn());

async function returnIn(timeZone) {
  await setAppState('background');
  getCalendars.mockReturnValue([{ timeZone }]);
  await setAppState('active');
}

const fly = () => returnIn('Pacific/Honolulu');

/** Resolves to what the query found in the diary at the moment of the restart. */
async function expectRestartAfter(finish, query = 'SELECT 1') {
  expect(restart).not.toHaveBeenCalled();
  restart.mockImplementation(() => device.file('diary.db').connect().execute(query, []));

  await finish();
  await waitFor(() => expect(restart).toHaveBeenCalledTimes(1), { timeout: 10_000, interval: 500 });
  return (await restart.mock.results[0].value).flatMap(Object.values);
}

beforeEach(async () => {
  restart.mockReset();
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  install(2, 'DELETE FROM bodyEntries', 'DELETE FROM foodEntries');
  launch();
  await openTab('Log');
});

test('with nothing to lose, the app starts afresh as it is opened in another zone', async () => {
  await tap('Add food');
  await returnIn('Asia/Tokyo');
  expect(restart).not.toHaveBeenCalled();

  await fly();
  expect(restart).toHaveBeenCalledTimes(1);
});

test('a form is saved first, on the day that it shows', async () => {
  await tap('Log weight');
  await type('Weight', '59.5');
  await fly();

  const query = "SELECT date || ' ' || weightKg FROM bodyEntries";
  expect(await expectRestartAfter(() => tap('Save'), query)).toEqual(['2027-01-07 59.5']);
});

test('coming back to the first zone calls the restart off', async () => {
  await tap('Log weight');
  await fly();
  await returnIn('Asia/Tokyo');
  await tap('Back');

  await find('button', 'Log weight');
  expect(restart).not.toHaveBeenCalled();
});

test('a food that is half typed is logged first', async () => {
  await tap('Add food');
  fireEvent.changeText(await find('searchbox'), 'natto ro');
  await fly();

  const query = 'SELECT name FROM foodEntries';
  expect(await expectRestartAfter(() => tap('Add Natto roll'), query)).toEqual(['Natto roll']);
});

test('a sheet is saved first', async () => {
  await tap('Add food');
  await tap(/^Natto,/);
  await type('Quantity', '2');
  await fly();

  const query = 'SELECT quantity FROM foodEntries';
  expect(await expectRestartAfter(() => tap('Save'), query)).toEqual([2]);
});

test('a scanned code is given its food first', async () => {
  await tap('Add food');
  await tap('Scan a barcode');
  await fly();
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: '012345678905' });
  await findText('Which food has this barcode?');

  await expectRestartAfter(() => tap('Add Natto'));
});

test('a memo is written to its end first', async () => {
  await tap('Write a memo');
  await fly();
  await type('Notes', 'Aloha');

  const query = 'SELECT text FROM memos';
  expect(await expectRestartAfter(() => tap('Back'), query)).toContain('Aloha');
});

test('a deletion can be undone first', async () => {
  await tap('Add food');
  await tap('Add Natto');
  await tap('Done');
  await tap(/^Natto,/);
  await fly();
  await tap('Delete');
  await find('button', 'Undo');

  const query = 'SELECT name FROM foodEntries';
  expect(await expectRestartAfter(() => tap('Undo'), query)).toEqual(['Natto']);
});

test('an import runs from the picker to its end first', async () => {
  otherApps.toPick = {
    name: 'weight.csv',
    bytes: Buffer.from('Date,Weight (kg)\n2026-09-05,58.6'),
  };
  const picked = await getDocumentAsync();
  let pick;
  getDocumentAsync.mockReturnValueOnce(new Promise((resolve) => (pick = resolve)));

  await openTab('Settings');
  await tap(/^Backup and Data/);
  await tap(/^Import from CSV/);
  await tap('Choose a file');
  await fly();
  await act(async () => pick(picked));
  await find('button', 'Import 1 entry');

  const query = 'SELECT weightKg FROM bodyEntries';
  expect(await expectRestartAfter(() => tap('Import 1 entry'), query)).toEqual([58.6]);
});
