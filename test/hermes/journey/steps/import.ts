import { hexToBytes } from '@noble/hashes/utils.js';
import { offerFile } from '../services';
import { openTab, see, tap, type } from '../user';

const SHIFT_JIS_LINES = [
  // 日付,食品名,カロリー,体重,体脂肪率
  '93fa95742c9048956996bc2c834a838d838a815b2c91cc8f642c91cc8e89966297a60d0a',
  // 2026/12/28,ｶﾂｶﾚｰ,１６００,６０．８,28.5
  '323032362f31322f32382cb6c2b6dab02c82508255824f824f2c8255824f814482572c32382e350d0a',
  // 2027年1月5日,肉じゃが①,350,60.1,28
  '32303237944e318c8e3593fa2c93f782b682e182aa87402c3335302c36302e312c32380d0a',
];

export async function importShiftJis() {
  offerFile({ name: '記録.csv', bytes: hexToBytes(SHIFT_JIS_LINES.join('')) });

  await openTab('Settings');
  await tap(/^Backup and Data/);
  await tap(/^Import from CSV/);
  await tap('Choose a file');
  await tap('Import 4 entries');
  await see('text', 'Imported 4 entries');
  await tap('Back');
  await tap('Back');

  await seeImported();
}

export async function seeImported() {
  await openTab('Calendar');
  await see('button', /January 5, .*350 .*60.1 kg/);

  await openTab('Search');
  await type(/^Search/, 'かれー');
  await see('button', /^ｶﾂｶﾚｰ, .*1,600 kcal.*December 28, 2026/);
}
