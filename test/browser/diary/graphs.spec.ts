import { graphNames } from '../../../src/i18n/messages/review/graph-names';
import { THEMES } from '../../../src/ui/theme/themes';
import { expect, test } from '../support/diary';
import { chartOf, openGraph } from '../support/graphs';
import { buySemiPremium } from '../support/premium';

const openSample = (app, days = 21) => app.open('2027-01-21T19:05', `&sample=${days}`);

test('8. Colour groups', async ({ app }) => {
  await app.start();
  await app.openSetting('Colour Groups');
  await app.tap('New group');
  await app.type('Name', 'Party');
  await app.save();
  await app.tap('Back');
  await app.tab('Log');
  await app.logCustomFood('Pizza', '300', 'Party');
  await app.logCustomFood('Cake', '200', 'Party');

  await openGraph(app, 'Per-group kcal');
  await app.tap('Table');
  await expect(app.card('Table')).toContainText('Party');
  await expect(app.button('Thu, Jan 7')).toHaveAccessibleName(/Party 500 kcal/);

  await app.tap('Thu, Jan 7');
  await app.logCustomFood('Soup', '234');
  await app.tap('Back');
  await expect(app.button('Thu, Jan 7')).toHaveAccessibleName(
    /Total 734 kcal, Party 500 kcal, No group 234 kcal/,
  );
});

test('11. Empty graphs', async ({ app }) => {
  await app.start();
  await openGraph(app, 'Weight');
  await expect(app.text('No data in this range')).toBeVisible();

  await app.tab('Log');
  await app.logWeight('59.5');
  await app.tab('Graphs');
  await expect(app.figure('Latest')).toContainText('59.5 kg');

  await app.tap('Previous week');
  await expect(app.text('No data in this range')).toBeVisible();
  await app.tap('Today');
  await expect(chartOf(app)).toBeVisible();
});

test('a touch leads from a year to a week, and on to a day with the same figure', async ({
  app,
}) => {
  await openSample(app);
  await app.tab('Graphs');
  await app.choose('Year');
  await app.tap('Jan 15 – Jan 21');
  await expect(chartOf(app)).toContainText('Fri');

  await app.find('img', 'Graph').tap({ position: { x: 70, y: 120 } });
  const [, kcal] = /Intake (\S+)/.exec(await app.button('Sat, Jan 16').getAttribute('aria-label'));
  await app.tap('Sat, Jan 16');

  await expect(app.figure('Intake')).toContainText(kcal);
});

test('ten graphs ask for semi-premium, and then all twenty have a chart and a table', async ({
  app,
}) => {
  await openSample(app);
  await app.tab('Graphs');
  await app.tap('Intake vs target');
  await expect(app.find('radio', /Semi-premium$/)).toHaveCount(10);
  await app.choose('PFC share');
  await expect(app.text('Part of semi-premium')).toBeVisible();
  await app.answer('Cancel');
  await app.tap('Close');
  await expect(app.button('Intake vs target')).toBeVisible();

  await buySemiPremium(app);
  for (const name of Object.values(graphNames.en)) {
    await openGraph(app, name);
    await expect(chartOf(app).locator('path').first()).toBeAttached();
    await app.tap('Table');
    await expect(app.card('Table')).toContainText(/\d/);
    await app.tap('Graph');
  }
});

test('the graph and range are remembered, and echarts is fetched after the launch', async ({
  app,
}) => {
  const scripts = [];
  app.page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response));
  const hasEcharts = async () =>
    (
      await Promise.all(
        scripts.map(async (script) => (await app.page.request.get(script.url())).text()),
      )
    ).some((text) => text.includes('_echarts_instance_'));

  // The page is idle only when the test says so.
  await app.runAtEachLoad(() => {
    window.requestIdleCallback = (run) => addEventListener('idle', run, { once: true });
  });

  await openSample(app);
  await expect(app.cell('2027-01-21')).toBeVisible();
  expect(await hasEcharts()).toBe(false);

  await app.page.evaluate(() => dispatchEvent(new Event('idle')));
  await expect.poll(hasEcharts).toBe(true);

  await openGraph(app, 'Net kcal');
  await app.choose('Line');
  await app.choose('3 months');
  await expect(chartOf(app)).toContainText('Nov');

  await app.page.reload();
  await app.tab('Graphs');
  await expect(app.button('Net kcal')).toBeVisible();
  await expect(app.find('radio', '3 months')).toBeChecked();
  await expect(app.find('radio', 'Line')).toBeChecked();
});

test('an adjusted target applies only when accepted, and from today', async ({ app }) => {
  await openSample(app, 120);
  await app.tab('Graphs');
  const offer = app.button(/^Use .* from today/);
  await expect(offer).toBeVisible();

  await openGraph(app, 'Weight');
  await expect(app.button('Thu, Jan 21')).toHaveAccessibleName(/Trend \d\d\.\d kg/);
  await expect(app.card('Your trend today')).toContainText(/losing about \d\.\d\skg a week/);
  await expect(app.figure('Daily burn')).toContainText(/\d,\d\d0 kcal/);

  const [kcal] = /[\d,]+ kcal/.exec(await offer.innerText());
  await offer.tap();
  await app.answer('Cancel');
  await app.tab('Calendar');
  await expect(app.cell('2027-01-21')).toHaveAccessibleName(/of 1,420 kcal/);

  await app.tab('Graphs');
  await offer.tap();
  await app.answer('Change');
  await expect(app.button(/^Go back to the formula/)).toBeVisible();
  await app.tab('Calendar');
  await expect(app.cell('2027-01-21')).toHaveAccessibleName(new RegExp(`of ${kcal}`));
  await expect(app.cell('2027-01-20')).toHaveAccessibleName(/of 1,420 kcal/);
});

test('each bar has its own day’s colour, also after a gap', async ({ app }) => {
  const { over, within } = THEMES.sakura.colors;
  await app.startLogging();
  await app.logRice();
  await app.tap('Previous day');
  await app.tap('Previous day');
  await app.logCustomFood('Banquet', '2000');

  await app.tab('Graphs');
  const bars = chartOf(app).locator(`path[fill="${over}"], path[fill="${within}"]`);

  await expect(bars).toHaveCount(2);
  await expect(bars.first()).toHaveAttribute('fill', over);
  await expect(bars.last()).toHaveAttribute('fill', within);
});

test('Previous and then Next lead back to the same month', async ({ app }) => {
  await app.start('2027-03-30T12:00');
  await app.tab('Graphs');
  await app.choose('Month');
  await expect(app.text('Feb 28 – Mar 30')).toBeVisible();

  await app.tap('Previous month');
  await expect(app.text('Jan 28 – Feb 27')).toBeVisible();
  await app.tap('Next month');
  await expect(app.text('Feb 28 – Mar 30')).toBeVisible();
});

test('a narrow table says that it has more columns, and keeps its dates', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await openSample(app);
  await openGraph(app, 'Per-period kcal');
  await app.tap('Table');
  await expect(app.card('Table')).toContainText('Breakfast');
  await expect(app.card('Table')).not.toContainText('Dinner');

  await app.tap('2 more columns');
  await expect(app.text('Dinner')).toBeInViewport({ ratio: 1 });
  await expect(app.text('1/21 Thu')).toBeInViewport({ ratio: 1 });
});
