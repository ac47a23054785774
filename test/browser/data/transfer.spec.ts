import { expect, test } from '../support/diary';
import { offerFile, sharedFile, watchPrinting } from '../support/files';

const offer = (app, content, name = 'history.csv') => offerFile(app, /^Choose a/, content, name);

async function openImport(app) {
  await app.openSetting('Backup and Data');
  await app.tap('Import from CSV or Excel');
}

test('an import asks what is open, overwrites only when told to, and can be undone later', async ({
  app,
}) => {
  await app.startLogging();
  await app.logWeight('60');
  await openImport(app);

  await offer(app, 'PK\x03\x04', 'history.xlsx');
  await expect(app.text('The file is cut off')).toBeVisible();

  await offer(app, 'Date,Weight\n05/01/2027,130\n06/01/2027,1300\n07/01/2027,128');
  await app.tap('Pounds (lb)');
  await app.tap('Jan 5');
  await expect(app.figure('Weight and body fat, 1')).toBeVisible();

  await app.find('switch', /Overwrite with the file/).tap();
  await expect(app.text('60.0 kg → 58.1 kg')).toBeVisible();
  await app.tap('Import 2 entries');
  await expect(app.text('Imported 2 entries')).toBeVisible();

  await app.open();
  await expect(app.cell('2027-01-05')).toHaveAccessibleName(/59\.0 kg/);
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/58\.1 kg/);

  await openImport(app);
  await app.tap('history.csv');
  await app.tap('Undo the import');
  await expect(app.text('Import undone')).toBeVisible();

  await app.open();
  await expect(app.cell('2027-01-05')).not.toHaveAccessibleName(/kg/);
  await expect(app.cell('2027-01-07')).toHaveAccessibleName(/60\.0 kg/);
  await app.openSetting('Backup and Data');
  await app.tap('Safety copies');
  await expect(app.text('Before an import')).toBeVisible();
});

test('columns with foreign headings are named by hand, and known the next time', async ({
  app,
}) => {
  await app.start();
  await openImport(app);
  await offer(app, 'Datum;Gericht;Energie\n2027-01-05;Brezel;1046\n');
  await app.tap('Set what each column holds');

  for (const [column, ...choices] of [
    ['Gericht', 'Food'],
    ['Energie', 'Calories eaten', 'kJ'],
  ]) {
    await app.tap(column);
    for (const choice of choices) await app.find('radio', choice).tap();
    await app.tap('Apply');
  }
  await app.tap('Import 1 entry');

  await offer(app, 'Datum;Gericht;Energie\n2027-01-06;Suppe;837\n');
  await expect(app.figure(/^Wed, Jan 6, File 200/)).toBeVisible();
  await expect(app.button('Import 1 entry')).toBeVisible();
});

test('a long file’s last row is reached by scrolling', async ({ app }) => {
  const rows = Array.from({ length: 450 }, (_, index) => `2027-01-05,Dish ${index + 1},1`);
  await app.start();
  await openImport(app);
  await offer(app, ['Date,Food,kcal', ...rows].join('\n'));
  await expect(app.button('Import 450 entries')).toBeVisible();

  await app.page.mouse.move(160, 300);
  await expect(async () => {
    await app.page.mouse.wheel(0, 20_000);
    await expect(app.text('Dish 450')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
});

test('an export keeps a formula as text, and importing it adds nothing', async ({ app }) => {
  await app.startLogging();
  await app.logCustomFood('=1+1', '200');
  await app.openSetting('Backup and Data');
  await app.tap('Export as CSV');

  const csv = String(await sharedFile(app, 'Food, 1 entry'));
  expect(csv).toMatch(/^\uFEFFDate,Time,.*\r\n2027-01-07,08:3\d,Breakfast,,'=1\+1,,200,,/);

  await app.tap('Back');
  await app.tap('Import from CSV or Excel');
  await offer(app, csv);
  await expect(app.figure('Already in the diary, 1 row')).toBeVisible();
  await expect(app.button(/^Import \d/)).toBeHidden();
});

test('a report covers two weeks, in the language that is chosen', async ({ app }) => {
  await app.startLogging();
  await app.logCustomFood('<b>Stew', '200');
  await app.openSetting('Report');
  const printed = await watchPrinting(app.page);

  await app.find('radio', 'Japanese').tap();
  await app.tap('Make the PDF');

  const { name, html } = await printed();
  expect(name).toBe('calorie-diary-report-2026-12-25-to-2027-01-07.pdf');
  expect(html).toMatch(/食事と体重の記録.*&lt;b&gt;Stew/);
});
