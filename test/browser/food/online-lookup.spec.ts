import { publishBrandSheet } from '../../support/brand-sheet';
import { expect, test } from '../support/backend';

const LOOKUP = /\/foods\/search/;
const UNAVAILABLE = 'Online lookup unavailable';

const SALAD = {
  name: 'starlight salad',
  brand: null,
  portionText: '1 bowl',
  kcal: 320,
  proteinG: 28,
  fatG: 14,
  carbG: 18,
};

const openWithBackend = (app, now?) => app.open(now, `&sample=1&backend=${process.env.APP_URL}`);

async function searchFor(app, query) {
  await app.tab('Log');
  await app.tap('Add food');
  await app.search(query);
}

/** Opens Add Food with one local result, and a backend that answers as the test says. */
async function searchWithBackend(app, answer) {
  await app.page.route(LOOKUP, answer);
  await openWithBackend(app);
  await app.tab('Log');
  await app.logCustomFood('ぴよぴよ', '100');
  await searchFor(app, 'ぴよぴよ');
}

test('a brand sheet that the operator adds reaches an older phone', async ({ app, backend }) => {
  const { default: loadSqlite } = await import('@sqlite.org/sqlite-wasm');
  await publishBrandSheet(backend, await loadSqlite(), ['ぴよぴよ丼,並盛,640,22,18,95,2.8']);
  const asked = [];
  app.page.on('request', (request) => LOOKUP.test(request.url()) && asked.push(request.url()));

  for (const lookupsSoFar of [0, 1]) {
    await backend.openApp();
    await searchFor(app, 'ぴよぴよ');
    await expect(app.button('Search online')).toBeVisible();
    await expect(app.button('ぴよぴよ丼')).toHaveCount(lookupsSoFar);
    expect(asked).toHaveLength(lookupsSoFar);

    await app.tap('Search online');
    await expect(app.text('Found 1 more online')).toBeVisible();
  }

  await app.setOffline(true);
  await app.search('つきみ食堂 ピヨピヨドン');
  await expect(app.button('ぴよぴよ丼')).toHaveCount(1);
  await app.tap('ぴよぴよ丼');
  await app.save();
  await expect(app.card('Breakfast')).toContainText(/ぴよぴよ丼.*640/);
});

test('the offer is on the screen above a long list, which an exact match then leads', async ({
  app,
}) => {
  await app.page.route(LOOKUP, (route) => route.fulfill({ json: [SALAD] }));
  await openWithBackend(app);
  await searchFor(app, 'salad');
  await expect(app.button('Search online')).toBeInViewport();

  await app.search(SALAD.name);
  await app.tap('Search online');
  await expect(app.button(/kcal$/).first()).toContainText(SALAD.name);
});

test('an unknown barcode is looked up, and is then known offline', async ({ app }) => {
  const listing = { names: [], brandNames: [], shop: null, barcodes: ['4901234567894'] };
  await app.page.route(LOOKUP, (route) => route.fulfill({ json: [{ ...SALAD, listing }] }));
  await openWithBackend(app);
  await searchFor(app, '4901234567900');
  await app.tap('No food has this barcode yet');
  await expect(app.text('Everyday foods')).toBeVisible();
  await app.tap('Search online');
  await expect(app.text('This barcode was not found online either')).toBeVisible();

  await app.scan('4901234567894');
  await app.tap('Search online');
  await expect(app.find('dialog', SALAD.name)).toBeVisible();
  await app.tap('Close');

  await app.setOffline(true);
  await app.scan('4901234567894');
  await expect(app.find('dialog', SALAD.name)).toBeVisible();
});

test('the lookup is offered only while the phone is online', async ({ app }) => {
  await searchWithBackend(app, (route) => route.fulfill({ json: [SALAD] }));
  await expect(app.button('Search online')).toBeVisible();

  await app.setOffline(true);
  await expect(app.button('Search online')).toBeHidden();

  await app.setOffline(false);
  await app.tap('Search online');
  await expect(app.button(SALAD.name)).toContainText('320');
});

for (const [fault, answer] of Object.entries({
  slow: () => undefined,
  malformed: (route) => route.fulfill({ json: [{ ...SALAD, kcal: -1 }] }),
})) {
  test(`a ${fault} reply leaves the local results and the offer`, async ({ app }) => {
    await searchWithBackend(app, answer);
    await app.tap('Search online');

    await expect(app.text(UNAVAILABLE)).toBeVisible();
    await expect(app.button('ぴよぴよ')).toBeVisible();
    await expect(app.button('Search online')).toBeVisible();
  });
}

for (const status of [401, 429]) {
  test(`a ${status} hides the lookup for ten minutes`, async ({ app }) => {
    await app.page.clock.install();
    await searchWithBackend(app, (route) => route.fulfill({ status }));
    await app.tap('Search online');
    await expect(app.text(UNAVAILABLE)).toBeVisible();

    await app.page.clock.fastForward('09:00');
    await expect(app.button('Search online')).toBeHidden();
    await app.page.clock.fastForward('01:00');
    await expect(app.button('Search online')).toBeVisible();
  });
}

test('the ten minutes outlast a restart, but not a clock that is set far back', async ({ app }) => {
  await searchWithBackend(app, (route) => route.fulfill({ status: 429 }));
  await app.tap('Search online');
  await expect(app.text(UNAVAILABLE)).toBeVisible();

  for (const [now, visible] of [
    ['2027-01-07T08:35', false],
    ['2027-01-07T06:00', true],
  ]) {
    await openWithBackend(app, now);
    await searchFor(app, 'ぴよぴよ');
    await expect(app.button('ぴよぴよ')).toBeVisible();
    await expect(app.text('Everyday foods')).toBeHidden();
    await expect(app.button('Search online')).toBeVisible({ visible });
    await expect(app.text('back within ten minutes')).toBeVisible({ visible: !visible });
  }
});
