import { AppRegistry } from 'react-native';
import { App } from '../../../src/app/app';
import { errorText } from '../engine/error-text';

/** Launches the app and goes through the steps. Fails after one in which an error was logged. */
export async function runApp(services, steps) {
  // A screen's boundary catches what it throws, and React only logs it.
  const errors = [];
  ErrorUtils.setGlobalHandler((error) => console.error(error));
  console.error = (...parts) => {
    errors.push(parts);
    print(...parts.map(errorText));
  };

  AppRegistry.registerComponent('main', () => () => <App services={services} />);
  AppRegistry.runApplication('main', { rootTag: 1, fabric: true });

  for (const step of steps) {
    await step();
    if (errors.length > 0) throw new Error(`An error was logged during ${step.name || 'a step'}.`);
  }
}
