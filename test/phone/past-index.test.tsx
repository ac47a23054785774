import { waitFor } from '@testing-library/react-native';
import { device } from '../support/modules/op-sqlite';
import { otherApps } from '../support/modules/other-apps';
import { find, findText, install, launch, openTab, tap, type } from './phone';

const MONTH_OF_MEMOS = `
  WITH RECURSIVE days (ago) AS (SELECT 1 UNION SELECT ago + 1 FROM days WHERE ago < 30)
  INSERT INTO memos SELECT date('2026-06-30', -ago || ' days'), 'Drizzle', '[]' FROM days`;

beforeEach(async () => {
  Object.assign(globalThis, { requestIdleCallback: setTimeout, cancelIdleCallback: clearTimeout });
  install(2, MONTH_OF_MEMOS);
  launch();
  await findText('Calendar');
});

async function countIndexed(word) {
  const file = device.file('diary.db').connect();
  const rows = file.execute('SELECT rowid FROM pastMemoTokens(?)', [word]);
  return (await rows.finally(file.close)).length;
}

const expectIndexed = (word, count) =>
  waitFor(async () => expect(await countIndexed(word)).toBe(count));

test('an updated or a restored diary is indexed before Search is opened', async () => {
  await openTab('Settings');
  await expectIndexed('drizzle', 30);

  await tap(/^Backup and Data/);
  await tap('Back up now');
  await tap('I saved it');
  await tap('Erase all data');
  await tap('Erase');
  await tap('Restore from a backup');
  await expectIndexed('drizzle', 0);

  otherApps.toPick = otherApps.shared;
  await tap('Choose a backup file');
  await tap('Restore');
  await find('button', /January 7,/);
  await expectIndexed('drizzle', 30);
});

test('a search that is out of sight takes in a new memo before it is back', async () => {
  await openTab('Search');
  await type('Search meals and memos', 'drizzle');
  await openTab('Log');
  await tap('Write a memo');
  await type('Notes', 'More drizzle');
  await tap('Done');

  await expectIndexed('drizzle', 31);
});
