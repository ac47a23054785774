import './phone/set-up';
import { runApp } from './run-app';
import { createServices } from './services';
import { backUpAndRestore } from './steps/backup';
import { followBody } from './steps/body';
import { drawGraphs } from './steps/graphs';
import { importShiftJis } from './steps/import';
import { switchToJapanese } from './steps/japanese';
import { logDay, seeCalendar } from './steps/log';
import { onboard } from './steps/onboard';
import { searchPast } from './steps/past-search';
import { observations } from './user';

/** Each starts and ends with the tabs in view, and builds on the diary that the last one left. */
const STEPS = [
  onboard,
  logDay,
  seeCalendar,
  searchPast,
  importShiftJis,
  drawGraphs,
  followBody,
  backUpAndRestore,
  switchToJapanese,
];

export default async function journey() {
  await runApp(createServices(), STEPS);
  return observations;
}
