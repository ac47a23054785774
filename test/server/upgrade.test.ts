/** @jest-environment ./test/catalogue/environment.js */
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { saveCatalogue } from '../../catalogue/build/output';
import { tableRows } from '../../catalogue/database/table-rows';
import { writeDatabase } from '../../catalogue/database/write-database';
import { scratchBackend } from '../../scripts/scratch-backend';
import { scratchDir } from '../catalogue/fixtures';
import { CODE, OTHER_CODE, product, sized } from '../support/shopper';
import { buyer, search } from './client';

const RELEASED = ['001_orders', '002_rate_limits', '003_foods'];
const ORDER_ID = '0b0e5c1e-7a53-4c0b-9d55-3f1f6f0c8a11';
const BANANA = { id: 'mext:07107', name: 'Banana', brand: null, portionText: '1 banana', kcal: 93 };

const user = buyer();
let backend, server;

beforeAll(async () => {
  const words = { names: 'banana', spellings: '', keywords: '', products: '', brand: '' };
  const candidate = JSON.stringify({ ...words, item: BANANA.id, tier: 1, market: null });
  const record = JSON.stringify(BANANA);
  const keyHash = createHash('sha256').update(user.key).digest('hex');

  backend = await scratchBackend();
  await backend.query(`
    ${RELEASED.map((name) => readFileSync(`server/migrations/${name}.sql`, 'utf8')).join('')}
    CREATE TABLE migrations (id serial PRIMARY KEY, name varchar(255) NOT NULL, run_on timestamp NOT NULL);
    INSERT INTO migrations (name, run_on) SELECT unnest('{${RELEASED}}'::text[]), '2020-01-01';
    INSERT INTO orders VALUES ('${ORDER_ID}', '\\x${keyHash}', 'semi-premium', 'COMPLETED');
    INSERT INTO foods VALUES (0, '${BANANA.id}', '${candidate}', '${record}', '${record}');
    INSERT INTO food_terms VALUES ('banana', '{0}')`);
  server = await backend.serve();
});
afterAll(() => backend?.remove());

test('a released database keeps its orders and its foods, and knows no barcode yet', async () => {
  expect(await user.orders(server)).toMatchObject([{ orderId: ORDER_ID, status: 'COMPLETED' }]);
  expect((await search(server, { q: 'banana' })).body).toEqual([BANANA]);
  expect(await search(server, { q: CODE })).toMatchObject({ status: 200, body: [] });
});

test('after a load, a food for which phones have no room is found by name and by barcode', async () => {
  const bytesOf = (foods) => writeDatabase(sqlite3, tableRows(foods), 'test');
  const portions = [sized('1枚', 50), sized('1袋', 150, { barcodes: [OTHER_CODE] })];
  const barcodes = [CODE, OTHER_CODE];
  const cookie = product('off:1', '星クッキー', portions, { barcodes });
  const dir = scratchDir();
  saveCatalogue(dir, { database: bytesOf([]), completeDatabase: bytesOf([cookie]) }, 'test');
  await backend.run('load', dir);

  for (const q of ['星クッキー', CODE, '４ 901234-567894']) {
    expect((await search(server, { q })).body).toMatchObject([
      {
        name: '星クッキー',
        kcal: 50,
        listing: { barcodes, shop: { id: 'jp:ほし製菓', kind: 'maker', market: 'jp' } },
      },
    ]);
  }
  expect((await search(server, { q: OTHER_CODE })).body).toMatchObject([
    { portionText: '1袋', kcal: 150 },
  ]);
  expect((await search(server, { q: '49123456' })).body).toEqual([]);
});
