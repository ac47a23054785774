import { expect, test } from './support/diary';

test.beforeEach(({ app }) => app.startLogging());

test('typing 0 . 2 5 gives a quarter portion', async ({ app }) => {
  await app.pickRice();
  await app.field('Quantity').clear();
  await app.field('Quantity').pressSequentially('0.25', { delay: 30 });
  await expect(app.field('Quantity')).toHaveValue('0.25');
  await app.save();

  await expect(app.button('Rice')).toHaveAccessibleName('Rice, 1/4 bowl · 37.5 g, 59 kcal');
});

test('numbers are read as people type them', async ({ app }) => {
  for (const typed of ['60,5', '６０．５', '60。5']) {
    await app.tap('Previous day');
    await expect(app.button('No weight logged')).toBeVisible();
    await app.logWeight(typed);
    await expect(app.button('Weight 60.5 kg')).toBeVisible();
  }

  await app.logCustomFood('Feast', '1,200');
  await expect(app.figure('Intake')).toContainText('1,200');
});

test('a number that cannot be right gets its reason and is not saved', async ({ app }) => {
  await app.tap('Log weight');

  for (const [typed, message] of [
    ['', 'Please fill this in'],
    ['heavy', /^Enter a number$/],
    ['605', 'Enter a number from 20 to 300'],
    ['60.55', 'Use at most 1 decimal place'],
  ]) {
    await app.type('Weight', typed);
    await app.tap('Save');
    await expect(app.text(message)).toBeVisible();
    await expect(app.field('Weight')).toHaveValue(typed);
  }
});

test('kana may run past a length limit while they are being converted', async ({ app }) => {
  const start = 'あ'.repeat(17);
  await app.openSetting('Colour Groups');
  await app.tap('New group');
  await app.type('Name', start);

  await app.devTools.send('Input.imeSetComposition', {
    text: 'しょくじかい',
    selectionStart: 6,
    selectionEnd: 6,
  });
  await expect(app.field('Name')).toHaveValue(`${start}しょくじかい`);
  await expect(app.text('Use at most 20 characters')).toBeHidden();

  await app.devTools.send('Input.insertText', { text: '食事会' });
  await app.save();
  await app.tap(`${start}食事会`);

  await app.type('Name', 'あ'.repeat(21));
  await app.tap('Save');
  await expect(app.text('Use at most 20 characters')).toBeVisible();
});

test('leaving a form asks before its text is lost', async ({ app }) => {
  await app.tap('Log weight');
  await app.type('Weight', '58');
  await app.tap('Back');
  await app.answer('Cancel');
  await expect(app.field('Weight')).toHaveValue('58');

  await app.tap('Back');
  await app.answer('Discard');
  await expect(app.button('No weight logged')).toBeVisible();
});

test('a refused save leads to its first wrong field, and then leaves the focus alone', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('Add food');
  await app.choose('My foods');
  await app.tap('Custom food');
  await app.type('Kana reading', 'しちゅー');
  await expect(app.field('Name')).not.toBeInViewport({ ratio: 1 });

  await app.tap('Save');
  await expect(app.field('Name')).toBeInViewport({ ratio: 1 });
  await app.page.keyboard.type('Stew');

  await expect(app.field('Name')).toHaveValue('Stew');

  // Another theme makes the text fields anew.
  await app.type('Calories', '300');
  const name = await app.field('Name').elementHandle();
  await app.page.emulateMedia({ colorScheme: 'dark' });
  await name.waitForElementState('hidden');
  await expect(app.field('Name')).not.toBeFocused();
});
