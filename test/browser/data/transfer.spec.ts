import { expect, test } from '../support/diary';
import { offerFile, sharedFile } from '../support/files';

const offer = (app, content, name = 'history.csv') => offerFile(app, /^Choose a/, content, name);

test('an import asks what the file leaves open, and overwrites only when told to', async ({
  app,
}) => {
  await app.startLogging();
  await app.logWeight('60');
  await app.openSetting('Backup and Data');
  await app.tap('Import from CSV');

  await offer(app, 'PK\x03\x04', 'history.xlsx');
  await expect(app.text('save or export it as CSV')).toBeVisible();

  await offer(app, 'Date,Weight\n05/01/2027,130\n06/01/2027,1300\n07/01/2027,128');
  await app.tap('Pounds (lb)');
  await app.tap('Jan 5');
  await expect(app.figure('Weight and body fat, 1')).toBeVisible();
  await expect(app.text('Weight: 1300')).toBeVisible();
  await expect(app.text('60 kg → 58.1 kg')).toBeVisible();

  await app.find('switch', 'Overwrite with the file').tap();
  await app.tap('Import 2 entries');
  await expect(app.text('Imported 2 entries')).toBeVisible();

  await app.open();
  await expect(app.cell('2027-01-05')).toHaveAccessibleName(/59\.0 kg/);
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/58\.1 kg/);
});

test('an export keeps a formula as text, and importing it adds nothing', async ({ app }) => {
  await app.startLogging();
  await app.logCustomFood('=1+1', '200');
  await app.openSetting('Backup and Data');
  await app.tap('Export as CSV');

  const csv = String(await sharedFile(app, 'Food, 1 entry'));
  expect(csv).toMatch(/^\uFEFFDate,Time,.*\r\n2027-01-07,08:3\d,Breakfast,,'=1\+1,,200,,/);

  await app.tap('Back');
  await app.tap('Import from CSV');
  await offer(app, csv);
  await expect(app.figure('Already in the diary, 1 row')).toBeVisible();
  await expect(app.button(/^Import \d/)).toBeHidden();
});
