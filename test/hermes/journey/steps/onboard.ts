import { choose, see, tap, type } from '../user';

export async function onboard() {
  await tap('Get started');
  await choose('Female');
  await tap(/^Birth date/);
  await choose('1996');
  await choose('Apr');
  await choose(/April 1,/);
  await type('Height', '１６０');
  await type('Current weight', '60');
  await tap('Next');
  await tap('Next');
  await type('Goal weight', '55');
  await see('text', /1,420/);
  await tap('Start my diary');
  await see('button', /January 7,/);
}
