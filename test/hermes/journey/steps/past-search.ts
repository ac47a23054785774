import { openTab, see, type } from '../user';

export async function searchPast() {
  await openTab('Search');

  await type(/^Search/, 'ｺﾞﾊﾝ');
  await see('text', /^2 results/);
  await see('button', /^Memo, 炊きたてのご飯🍚/);

  await type(/^Search/, '牛丼');
  await see('text', /^1 result/);
  await see('button', /^Beef bowl, /);
}
