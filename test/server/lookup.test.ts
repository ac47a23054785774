/** @jest-environment ./test/catalogue/environment.js */
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { saveCatalogue } from '../../catalogue/build/output';
import { openDatabase } from '../../catalogue/database/open-database';
import { localFoodLookup } from '../../dev/local/food-lookup';
import { wasmConnection } from '../../dev/sqlite/wasm-connection';
import { scratchBackend } from '../../scripts/scratch-backend';
import { httpFoodLookup } from '../../src/platform/backend/http-food-lookup';
import { scratchDir } from '../catalogue/fixtures';
import { publishBrandSheet } from '../support/brand-sheet';
import { search, send } from './client';
import { lockTable } from './table-lock';

const ROWS = ['ほしぞら丼,並盛,640,22,18,95,2.8', 'ほしぞら丼,大盛,820,27,,125,3.4'];

const idByLabel = (portion) => ({ ...portion, id: portion.label });

let backend, server, catalogue;

beforeAll(async () => {
  backend = await scratchBackend();
  server = await backend.serve({ RATE_LIMIT_PER_MINUTE: '1000000' });
  catalogue = await publishBrandSheet(backend, sqlite3, ROWS);
});
afterAll(() => backend?.remove());

test("a record has the specification's fields", async () => {
  const { body } = await search(server, { q: 'ホシゾラドン' });

  expect(body[0]).toMatchObject({
    name: 'ほしぞら丼',
    brand: 'つきみ食堂',
    portionText: '並盛',
    kcal: 640,
    proteinG: 22,
    fatG: 18,
    carbG: 95,
    otherPortions: [{ label: '大盛', kcal: 820, fatG: null }],
  });
});

test.each([
  [{ q: 'ばなな' }, 'バナナ'],
  [{ q: 'banana' }, 'Banana'],
  [{ q: 'banana', lang: 'ja' }, 'バナナ'],
])('%j finds %s', async (parameters, name) => {
  expect((await search(server, parameters)).body[0].name).toBe(name);
});

describe.each(['ja', 'en'])('in %s, the server and a phone give the same list', (language) => {
  const phone = localFoodLookup({
    edition: 'newer',
    open: async () => wasmConnection(openDatabase(sqlite3, catalogue)),
  });

  test.each([
    'ご',
    'か',
    'ﾗｰﾒﾝ',
    'ラーメン味噌',
    '鶏の唐揚げ',
    '牛丼 (',
    'つきみ 丼',
    'アボガド',
    'c',
    'grilled chicken',
    'brocoli',
  ])('for %s', async (query) => {
    const bundled = await phone.search(query, language);

    expect(bundled).not.toEqual([]);
    expect(await httpFoodLookup(server.url).search(query, language)).toEqual(
      bundled.map((food) => ({
        ...food,
        source: 'online',
        listing: expect.any(Object),
        // The API sends no portion ids, so the app makes them from the labels that it gets.
        portions: food.portions.map(idByLabel),
        parts: food.parts && mapValues(food.parts, idByLabel),
        standsInFor: undefined,
      })),
    );
  });
});

test.each([
  '%00',
  'rice%00',
  '%22',
  "';--",
  '%5C',
  '100%',
  'a*',
  'NOT',
  '%FF',
  '%ED%A0%80',
  '%E2%80%AE',
  `a${'𠮷'.repeat(60)}`,
  '𩸽𩸽の開き定',
  'ﷺ'.repeat(200),
])('odd query %# is plain text', async (query) => {
  const { status, body } = await send(server, `/foods/search?q=${query}`);

  expect([status, Array.isArray(body)]).toEqual([200, true]);
});

test('any text is answered', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
      expect((await search(server, { q: `の${text}` })).status).toBe(200);
    }),
  ));

test.each([
  ['no query', '', 400],
  ['a blank query', 'q=%20', 400],
  ['two queries', 'q=a&q=b', 400],
  ['an unknown language', 'q=a&lang=fr', 400],
  ['a long query', `q=${'a'.repeat(201)}`, 400],
  ['a huge query', `q=${'a'.repeat(20_000)}`, 431],
])('%s is refused with a reason', async (_, parameters, status) => {
  expect(await search(server, parameters)).toMatchObject({
    status,
    body: { message: expect.stringMatching(/querystring|header size/) },
  });
});

test('a catalogue that was cut off is refused, and the last one stays', async () => {
  const dir = scratchDir();
  const cut = catalogue.subarray(0, catalogue.length / 2);
  saveCatalogue(dir, { database: cut, completeDatabase: cut }, 'cut');

  expect(await backend.run('load', dir)).toMatchObject({
    code: 1,
    output: expect.stringContaining(`Cannot read a catalogue in ${dir}`),
  });
  expect((await search(server, { q: 'ほしぞら丼' })).body[0].kcal).toBe(640);
});

test('a new catalogue replaces the last with no gap in service', async () => {
  const answers = new Set();
  const ask = async () => answers.add((await search(server, { q: 'つきみ食堂' })).body[0]?.name);
  let isLoaded = false;
  const loading = publishBrandSheet(backend, sqlite3, ['ゆうやけ丼,並盛,590,,,,']).finally(() => {
    isLoaded = true;
  });

  while (!isLoaded) await ask();
  await loading.then(ask);

  expect([...answers]).toEqual(['ほしぞら丼', 'ゆうやけ丼']);
});

test('a search ends in the catalogue that it began in', async () => {
  const { body: before } = await search(server, { q: 'banana' });
  // The search's first statement now takes its snapshot, and then stops at the gate.
  await backend.query(`
    CREATE TABLE gate ();
    CREATE FUNCTION pass_gate() RETURNS boolean LANGUAGE plpgsql
      AS 'BEGIN PERFORM FROM gate; RETURN true; END';
    ALTER TABLE food_terms RENAME TO gated_terms;
    CREATE VIEW food_terms AS SELECT * FROM gated_terms WHERE (SELECT pass_gate())`);
  const gate = await lockTable(backend, 'gate');

  const reply = search(server, { q: 'banana' });
  await gate.untilWaiting(1);
  await backend.query('DELETE FROM foods');
  await gate.release();

  expect(before).not.toEqual([]);
  expect((await reply).body).toEqual(before);
  expect((await search(server, { q: 'banana' })).body).toEqual([]);
});
