import { TextDecoder } from 'node:util';
import { device } from '../../support/modules/op-sqlite';
import { otherApps } from '../../support/modules/other-apps';
import { diaryScript } from '../../support/sqlite';
import { findText, launch, openTab, tap } from '../phone';

/** `日付,体重` above `2026/9/5,５８．６`. */
const SHIFT_JIS = Buffer.from('93fa95742c91cc8f640a323032362f392f352c8254825781448255', 'hex');

// Jest has Node's Buffer beside Expo's TextDecoder, as no phone does, and the decoding library then
// takes that for Node's too. The tests on Hermes run it with a phone's globals.
globalThis.TextDecoder = TextDecoder;

test('a picked file is imported, and its weigh-in goes out again through the share sheet', async () => {
  device.file('diary.db').exec(`${diaryScript(2)}; DELETE FROM settings; DELETE FROM bodyEntries`);
  otherApps.toPick = { name: '体重.csv', bytes: SHIFT_JIS };
  launch();
  await openTab('Settings');
  await tap(/^Backup and Data/);

  await tap(/^Import from CSV/);
  await tap('Choose a file');
  await tap('Import 1 entry');
  await findText('Imported 1 entry');
  await tap('Back');

  await tap(/^Export as CSV/);
  await tap('Weight and body fat, 1 entry');
  await findText('CSV file made');

  expect(otherApps.shared.name).toBe('calorie-diary-body-all-2027-01-07.csv');
  expect(Buffer.from(otherApps.shared.bytes).toString()).toBe(
    '\uFEFFDate,Weight (kg),Body fat (%),Morning or evening\r\n2026-09-05,58.6,,Morning\r\n',
  );
});
