/** @jest-environment ./test/catalogue/environment.js */
import { TIER } from '../../src/core/search/ranking/rank';
import { imported, importMenus } from './fixtures';
import { brandSheet, menuRow } from './source-files';

async function menuOf(...names) {
  const sheet = brandSheet(...names.map((name) => menuRow(name.replaceAll('"', '""'))));
  const { foods } = await imported(importMenus, [sheet]);
  return Object.fromEntries(foods.map((food) => [food.name.ja ?? food.name.en, food]));
}

test('a filling gives way to its sandwich, which answers to its name', async () => {
  expect(await menuOf('Moonfish', '6" Moonfish Sandwich', 'Star Sandwich')).toMatchObject({
    Moonfish: { tier: TIER.marginal },
    'Moonfish Sandwich (6 inch)': { tier: TIER.menu, spellings: ['Moonfish'] },
    'Star Sandwich': { tier: TIER.menu, spellings: [] },
  });
});

test('toppings and catering trays are marginal, and side dishes are not', async () => {
  expect(await menuOf('【トッピング】星', 'Stars (Catering)', 'Stars (Side)')).toMatchObject({
    '星（トッピング）': { tier: TIER.marginal },
    'Stars (Catering)': { tier: TIER.marginal },
    'Stars (Side)': { tier: TIER.menu },
  });
});
