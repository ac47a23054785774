import { choose, openTab, see } from '../user';

export async function switchToJapanese() {
  await openTab('Settings');
  await choose('日本語');
  await openTab('カレンダー');
  await see('button', /1月7日.*1,420/);
  await see('button', /1月11日.*成人の日/);
}
