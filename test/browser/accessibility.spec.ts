import { expect, test } from './support/diary';
import { offerFile, reopenDamaged, sharedFile } from './support/files';

/** Each is a tab of the sample diary, and then the controls that lead on from it. */
const PATHS = [
  ['Calendar', 'Jan 2027', '2027'],
  ['Calendar', 'Wednesday, January 20', 'Write a memo', 'Photo 1 of 1'],
  ['Log', 'Add food', 'Rice'],
  ['Log', 'Add food', 'Period', 'Close', 'Same as yesterday'],
  ['Log', 'Add food', 'Add Rice', 'Scan a barcode'],
  ['Log', 'Add food', 'Favourites', 'My foods', 'Custom food', 'Paste a label’s text'],
  ['Log', 'Add food', 'Favourites', 'My foods', 'Dish', 'Paste a recipe'],
  ['Log', 'Add food', 'Shops', /^McDonald.s/, 'Big Mac', 'Correct from the label'],
  ['Log', 'Copy, move or save Breakfast', 'Copy to another day'],
  ['Log', 'Copy, move or save Breakfast', 'Save as a meal', 'Add a food'],
  ['Log', 'Rice', 'Time'],
  ['Log', 'Weekly review'],
  ['Log', 'Nutrient balance', 'Protein', 'Change the target', '% of energy'],
  ['Log', 'Nutrient balance', 'What can I still eat?', 'Shops', /^7-Eleven/],
  ['Log', 'Nutrient balance', 'Nutrient targets', 'Shown on the day'],
  ['Log', 'Add exercise', 'Walking'],
  ['Log', 'Walking', 'Back', 'Delete this day'],
  ['Log', 'Log weight', 'Date'],
  ['Graphs', 'Table', 'Intake vs target', 'Weight', 'Graph'],
  ['Settings', 'Profile and Goal', 'Calorie target', 'Set by hand'],
  ['Settings', 'Periods', 'Lunch'],
  ['Settings', 'My day ends at'],
  ['Settings', 'Notifications', 'Lunch'],
  ['Settings', 'Colour Groups', 'Sweets'],
  ['Settings', 'Exercise List', 'New activity'],
  ['Settings', 'Body measures', 'Water', 'Steps', 'Menstrual period', 'New measure'],
  ['Settings', 'Body measures', 'Graph and goal, Steps', 'Table', 'Set a goal'],
  ['Settings', 'Body measures', 'Graph and goal, Blood pressure', 'Log today'],
  ['Settings', 'Units'],
  ['Settings', 'Theme', 'Fireworks'],
  ['Settings', 'Theme', 'Lock screen design'],
  ['Settings', 'Backup and Data', 'Safety copies', 'Close', 'Export as CSV'],
  ['Settings', 'Report', 'Choose dates'],
  ['Settings', 'Semi-premium', 'Restore purchase'],
  ['Settings', 'Semi-premium', 'Buy semi-premium', 'Confirm'],
  ['Settings', 'Sources'],
];

/** A browser has no text scale. This leaves the room that a 390 pt phone has at 150%. */
const LARGE_TEXT_ROOM = { width: 260, height: 560 };

const controls = (app, name) =>
  ['button', 'radio', 'checkbox', 'switch']
    .map((role) => app.find(role, name))
    .reduce((all, next) => all.or(next));

const seriousFaults = ({ page }) =>
  page.evaluate(async () => {
    const { violations } = await axe.run({ resultTypes: ['violations'], selectors: false });

    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  });

const smallTargets = (app) =>
  controls(app, /./).evaluateAll((all) =>
    all
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => control.ariaLabel),
  );

/** Checks the screen, once that control is on it. */
async function expectAccessible(app, control = /./) {
  await expect(controls(app, control).first()).toBeVisible();

  // A control that was just tapped is dimmed for a moment, and a toast fades in.
  await expect.poll(() => seriousFaults(app)).toEqual([]);
  expect(await smallTargets(app)).toEqual([]);
}

test.use({ viewport: { width: 320, height: 640 } });
test.beforeEach(({ app }) => app.runAtEachLoad({ path: require.resolve('axe-core/axe.min.js') }));

/** Paths that begin alike pass the same screens, which the first of them checks. */
const firstPathThrough = (screen) =>
  PATHS.find((path) => screen.every((step, at) => path[at] === step));

test('a control without a name would be found', async ({ app, page }) => {
  await app.start();
  await page.evaluate(() => document.body.append(document.createElement('button')));

  expect(await seriousFaults(app)).toEqual(['button-name: <button></button>']);
});

for (const path of PATHS) {
  test(path.join(' › '), async ({ app }) => {
    const [tab, ...steps] = path;
    await app.open('2027-01-21T19:05', '&sample=21');
    await app.tab(tab);

    for (const [at, step] of steps.entries()) {
      if (firstPathThrough(path.slice(0, at + 1)) === path) await expectAccessible(app, step);
      await controls(app, step).first().tap();
    }
    await expectAccessible(app);
  });
}

test('Search and its results', async ({ app }) => {
  await app.open('2027-01-21T19:05', '&sample=21');
  await app.tab('Search');
  await expectAccessible(app, 'Dates…');

  await app.choose('Dates…');
  await app.search('ramen');
  await expectAccessible(app, 'Memo');
});

test('Onboarding', async ({ app }) => {
  await app.open();
  await expectAccessible(app, 'Get started');
  await app.tap('Restore from a backup');
  await expectAccessible(app, 'Choose a backup file');
  await app.tap('Back');

  await app.introduce();
  for (const control of ['Start my diary', 'Light', 'Female']) {
    await expectAccessible(app, control);
    await app.tap('Back');
  }
});

test('The passcode and the lock', async ({ app }) => {
  await app.start();
  await app.openSetting('Passcode');
  await expectAccessible(app, 'Set a passcode');
  await app.tap('Set a passcode');

  for (const prompt of ['Enter a new passcode', 'Enter it once more']) {
    await expect(app.text(prompt)).toBeVisible();
    await expectAccessible(app);
    for (const digit of '0427') await app.tap(digit);
  }
  await expectAccessible(app, 'Change passcode');

  await app.open();
  await expectAccessible(app, 'Forgot your passcode?');
  await app.tap('Forgot your passcode?');
  await expectAccessible(app, 'Start the 24-hour wait');
});

test('An import', async ({ app }) => {
  await app.start();
  await app.openSetting('Backup and Data');
  await app.tap('Import from CSV or Excel');
  await expectAccessible(app, 'Choose a file');

  await offerFile(app, 'Choose a file', 'Date,Weight\n2027-01-05,130\n2027-01-06,1300');
  await expectAccessible(app, 'Pounds (lb)');
  await app.tap('Pounds (lb)');
  await expectAccessible(app, 'Import 1 entry');
  await app.choose('How it is read');
  await expectAccessible(app, 'Weight');
  await app.tap('Weight');
  await expectAccessible(app, 'Apply');
});

test('Recovery and a restore', async ({ app }) => {
  await app.start();
  await app.openSetting('Backup and Data');
  const backup = await sharedFile(app, 'Back up now');

  await reopenDamaged(app);
  await expectAccessible(app, 'Start a new diary');
  await offerFile(app, 'Restore from a backup', backup);
  await expectAccessible(app, 'Restore');
});

test('A row’s figure goes under its name when room is short', async ({ app, page }) => {
  await app.open('2027-01-21T19:05', '&sample=1');
  await app.tab('Log');
  const leftOf = async (text) => (await app.button('Natto').getByText(text).boundingBox())?.x;
  const indent = async () => (await leftOf(/\d kcal/)) - (await leftOf('Natto'));
  expect(await indent()).toBeGreaterThan(0);

  await page.setViewportSize(LARGE_TEXT_ROOM);
  await expect.poll(indent).toBe(0);
});

test('A weight stays whole in its field when room is short', async ({ app, page }) => {
  await page.setViewportSize(LARGE_TEXT_ROOM);
  await app.open('2027-01-21T19:05', '&sample=1');
  await app.tap('Log weight');
  await app.type('Weight', '102.5');

  const hidden = await app.field('Weight').evaluate((box) => box.scrollWidth - box.clientWidth);
  expect(hidden).toBe(0);
});

test('A typed meal', async ({ app }) => {
  await app.startLogging();
  await app.tap('Add food');
  await app.searchFoods('ramen, 30 eggs and zqxv');
  await expectAccessible(app, 'That’s right');

  await app.tap('Shoyu ramen');
  await expectAccessible(app, 'Soup left');
});
