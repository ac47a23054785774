import { expect, test } from '../support/diary';
import { confirmPurchase } from '../support/premium';

const INKS = {
  sakura: 'rgb(58, 44, 47)',
  ramune: 'rgb(33, 51, 63)',
  yozakura: 'rgb(249, 239, 241)',
  tsukimi: 'rgb(247, 244, 230)',
};

const expectTheme = (app, name) =>
  expect(app.page.getByRole('heading').first()).toHaveCSS('color', INKS[name]);

const followSwitch = (app) => app.find('switch', 'Follow the system’s dark mode');

test('a theme and a character are kept, and dark mode follows the system', async ({ app }) => {
  await app.start();
  await app.openSetting('Theme');
  await app.choose('Kabu');
  await app.choose('Ramune soda');
  await expect(app.text('Ramune soda when light, Night blossom when dark')).toBeVisible();
  await expectTheme(app, 'ramune');

  await app.open();
  await app.openSetting('Theme');
  await expect(app.find('radio', 'Kabu')).toBeChecked();
  await expectTheme(app, 'ramune');

  await app.page.emulateMedia({ colorScheme: 'dark' });
  await expectTheme(app, 'yozakura');

  await app.choose('Cherry blossom');
  await expectTheme(app, 'sakura');
  await expect(followSwitch(app)).not.toBeChecked();

  await followSwitch(app).tap();
  await expectTheme(app, 'yozakura');
});

test('a semi-premium theme is only tried on until it is bought, and then stays on', async ({
  app,
}) => {
  await app.start();
  await app.openSetting('Theme');
  await app.choose('Moon viewing, needs semi-premium');
  await expectTheme(app, 'tsukimi');

  await app.tap('Learn more');
  await expect(app.button('Buy semi-premium')).toBeVisible();
  await expectTheme(app, 'sakura');

  await confirmPurchase(app);
  await expectTheme(app, 'tsukimi');
  await app.open();
  await app.tab('Settings');
  await expectTheme(app, 'tsukimi');
});

test('the character greets by the clock, and celebrates a milestone on its day', async ({
  app,
}) => {
  await app.startLogging();
  await app.logRice();
  await app.tab('Calendar');
  await expect(app.text('Good morning!')).toBeVisible();

  for (const date of ['2027-01-08', '2027-01-09']) {
    await app.open(`${date}T12:00`);
    await app.logRice();
  }
  await app.tab('Calendar');
  await expect(app.text('Hooray, 3 days in a row!')).toBeVisible();

  await app.open('2027-01-10T19:00');
  await expect(app.text('Good evening! 3 days in a row!')).toBeVisible();
});

for (const [reducedMotion, movingParts] of [
  ['no-preference', 2],
  ['reduce', 0],
]) {
  test(`a wave has ${movingParts} moving parts when motion is "${reducedMotion}"`, async ({
    app,
  }) => {
    await app.page.emulateMedia({ reducedMotion });
    await app.open();
    await expect(app.text('Hello, I’m Musubi!')).toBeVisible();

    await expect(app.page.locator('div[style*="rotate"]')).toHaveCount(movingParts);
  });
}
