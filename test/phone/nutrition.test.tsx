import { find, install, launch, openTab, tap } from './phone';

test('an entry of an earlier release gains its fibre, and its page opens', async () => {
  install(2, "UPDATE foodEntries SET foodId = 'mext:01088' WHERE name = 'ごはん'");
  launch();
  await openTab('Log');
  await tap(/^Nutrient balance/);

  // 180 g of rice, beside a stew of 200 kcal that has no figures.
  await tap(/^Fibre, 2.7\+\sg, .*Known for 58% of the kcal/);

  expect(await find('group', /^ごはん, 2.7\sg, 100%/)).toBeOnTheScreen();
});
