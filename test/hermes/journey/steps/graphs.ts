import { viewsIn } from '../phone/views';
import { choose, observations, openTab, see, tap, textOf } from '../user';

/** Each graph, with cells that its table must have. */
const TABLES = {
  'Intake vs target': /Thu 1,166 125 1,420/,
  'Net kcal': /Thu 1,041 /,
  'Remaining kcal': /Mon −180 /,
  'Weekday average intake': /Tue 350 /,
  'Monthly average intake': /Dec 8 – Dec 31 1,600 /,
  Weight: /Thu 59.5 .*Tue 60.1 .*Mon 60.8/,
  'Weight vs goal line': /Thu 59.5 60.0 55.0/,
  BMI: /Thu 23.2 /,
  'Body fat': /Tue 28.0 .*Mon 28.5/,
  'Weight change per week': /Jan 7 −1.0 .*Dec 31 −0.3/,
  'Per-period kcal': /Thu 1,166 1,166 0 /,
  'Per-group kcal': /Mon 1,600 1,600/,
  'PFC totals': /Thu 269.1 25.7 24.7 218.7 /,
  'Per-period share': /Breakfast 37 /,
  'Per-group share': /No group 100 3,116/,
  'PFC share': /Protein 9 25.7 Fat 18 24.7 Carbs 73 /,
  'Exercise kcal': /Thu 125 /,
  'Exercise minutes': /Thu 30 /,
  'Logging streak': /Thu 1 /,
  'Days over target': /Dec 25 – Dec 31 1 0/,
};

async function buySemiPremium() {
  await openTab('Settings');
  await tap(/^Semi-premium/);
  await tap(/^Buy semi-premium/);
  await tap('Confirm');
  await see('text', 'Semi-premium is unlocked');
  await tap('Back');
}

/** The outlines and labels that echarts hands to react-native-svg. */
async function seeChart(name) {
  const parts = viewsIn(await see('img', /^Graph/)).map(({ props }) => props);
  if (!parts.some(({ d }) => d)) throw new Error(`${name} has not been drawn.`);

  observations.push(...parts.flatMap(({ d, content }) => d ?? content ?? []));
}

export async function drawGraphs() {
  await buySemiPremium();
  await openTab('Graphs');
  await choose('Month');

  for (const [name, cells] of Object.entries(TABLES)) {
    await tap(/Choose a graph$/);
    await choose(name);
    await seeChart(name);
    await tap('Table');
    await see('region', cells, textOf);
    await tap('Graph');
  }
}
