import { choose, openTab, see, tap, type } from '../user';

async function chooseWeightUnit(name) {
  await openTab('Settings');
  await tap(/^Units/);
  await choose(name);
  await tap('Done');
}

export async function followBody() {
  await chooseWeightUnit('Stones');
  await openTab('Log');
  await see('button', /9 st 5.2 lb/);

  await tap('Add exercise');
  await type('Search activities', '１万２千歩');
  await tap('Log 12,000 steps');
  await tap('Save');
  await tap('Steps, 12,000 steps');
  await tap('Graph and goal');
  await see('img', /^Graph/);
  await tap('Back');
  await tap('Back');

  await chooseWeightUnit('Kilograms');
}
