import { openTab, see, tap, tapQuickly, type } from '../user';

export async function logDay() {
  await openTab('Log');

  await tap('Add food');
  for (const query of ['牛丼', 'ぎゅうどん', 'ｷﾞｭｳﾄﾞﾝ', 'gyudon']) {
    await type('Search foods', query);
    await see('button', 'Add Beef bowl');
  }
  await tap('Add Beef bowl');
  await type('Search foods', 'ご飯２杯');
  await tap(/^Add Rice/);
  await tap('Done');
  await see('button', /^Beef bowl, .*698 kcal/);
  await see('button', /^Rice, .*468 kcal/);

  await tap('Add exercise');
  await tap(/^Walking to work/);
  await tapQuickly('More', 'More');
  await tap('Less');
  await tap('Less');
  await tapQuickly('Save', /^Search, tab/);

  await tap('Log weight');
  await type('Weight', '59,5');
  await tap('Save');
  await see('text', 'Weight saved');

  await tap(/^Write a memo/);
  await type('Notes', '炊きたてのご飯🍚');
  await tap('Done');
}

export async function seeCalendar() {
  await openTab('Calendar');
  await see(
    'button',
    /January 7, .*1,166 of 1,420 kcal, Exercise 125 kcal, within target, 59.5 kg/,
  );
}
