/** @jest-environment ./test/catalogue/environment.js */
import { indexedFoods } from '../../catalogue/database/indexed-foods';
import { tableRows } from '../../catalogue/database/table-rows';
import { writeDatabase } from '../../catalogue/database/write-database';
import { catalogueFood } from '../support/catalogue';

test('every food can be read back whole, for another store', () => {
  const brand = { kind: 'maker', name: { en: 'Fuga Foods' }, spellings: [] };
  const pudding = catalogueFood('pudding', 'プリン', { brand, barcodes: ['0012345678905'] });
  const bytes = writeDatabase(
    sqlite3,
    tableRows([catalogueFood('toast', 'トースト'), pudding]),
    'test',
  );

  const foods = [...indexedFoods(sqlite3, bytes)];

  expect(foods).toHaveLength(2);
  expect(foods.find(({ candidate }) => candidate.item === 'pudding')).toMatchObject({
    tokens: expect.arrayContaining(['ぷりん', 'fuga']),
    food: { ja: { name: 'プリン' }, en: { portions: [{ label: '1 piece' }] } },
    barcodes: { '0012345678905': 0 },
  });
});
