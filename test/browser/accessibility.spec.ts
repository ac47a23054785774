import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/diary';

/** Each is a tab, and then the buttons that lead on from it. */
const PATHS = [
  ['Calendar', 'Jan 2027'],
  ['Log', 'Add food', 'Rice'],
  ['Log', 'Add food', 'Add Rice', 'Scan a barcode'],
  ['Log', 'Add food', 'My foods', 'Custom food'],
  ['Log', 'Copy, move or save Breakfast', 'Copy to another day'],
  ['Log', 'Copy, move or save Breakfast', 'Save as a meal', 'Add a food'],
  ['Log', 'Rice', 'Time'],
  ['Log', 'Add exercise', 'Walking'],
  ['Log', 'Log weight', 'Date'],
  ['Log', 'Previous day', 'Write a memo', 'Photo 1 of 1'],
  ['Log', 'Delete this day'],
  ['Graphs', 'Table', 'Intake vs target'],
  ['Search'],
  ['Settings', 'Semi-premium', 'Restore purchase'],
  ['Settings', 'Semi-premium', 'Buy semi-premium', 'Confirm'],
  ['Settings', 'Profile and Goal'],
  ['Settings', 'Periods', 'Lunch'],
  ['Settings', 'Exercise List'],
];

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();

  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

const smallTargets = (app) =>
  app
    .button(/./)
    .or(app.find('radio', /./))
    .evaluateAll((controls) =>
      controls
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map((control) => control.ariaLabel),
    );

test.use({ viewport: { width: 320, height: 640 } });

for (const [tab, ...buttons] of PATHS) {
  test(`${[tab, ...buttons].join(' › ')} is accessible at 320 pt`, async ({ app }) => {
    await app.open('2027-01-21T19:05', '&sample=21');
    await app.tab(tab);

    for (const button of [null, ...buttons]) {
      if (button) await app.button(button).or(app.find('radio', button)).first().tap();

      expect(await seriousFaults(app.page)).toEqual([]);
      expect(await smallTargets(app)).toEqual([]);
    }
  });
}
