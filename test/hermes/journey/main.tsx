// In a phone's order: the native side, then React Native and Expo, then the app.
import './phone/time';
import './phone/views';
import './phone/native-modules';
import 'expo';
import { AppRegistry } from 'react-native';
import { App } from '../../../src/app/app';
import { errorText } from '../engine/error-text';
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
  // A screen's boundary catches what it throws, and React only logs it.
  const errors = [];
  ErrorUtils.setGlobalHandler((error) => console.error(error));
  console.error = (...parts) => {
    errors.push(parts);
    print(...parts.map(errorText));
  };

  const services = createServices();
  AppRegistry.registerComponent('main', () => () => <App services={services} />);
  AppRegistry.runApplication('main', { rootTag: 1, fabric: true });

  for (const step of STEPS) {
    await step();
    if (errors.length > 0) throw new Error(`An error was logged during ${step.name}.`);
  }
  return observations;
}
