import { render } from '@testing-library/react-native';
import ReactNative from 'react-native';
import { find, findText, onboard, openTab, tap } from '../phone';

/** Loads an entry, and draws the component that the native side would ask for. */
async function boot(loadEntry) {
  const registry = { ...ReactNative.AppRegistry, registerComponent: jest.fn() };
  jest.spyOn(ReactNative, 'AppRegistry', 'get').mockReturnValue(registry);
  await loadEntry();

  const [name, provideRoot] = registry.registerComponent.mock.lastCall;
  const Root = provideRoot();
  expect(name).toBe('main');
  render(<Root />);
}

test('the phone entry starts a new diary, with the catalogue', async () => {
  await boot(() => import('../../../index'));
  await onboard();
  await tap('Add food');

  expect(await find('button', /^Rice, /)).toBeOnTheScreen();
});

test('the offline entry sells semi-premium without a backend', async () => {
  await boot(() => import('../../../dev/phone'));
  await onboard();
  await openTab('Settings');
  await tap('Semi-premium');
  await tap('Buy semi-premium');
  await tap('Confirm');

  expect(await findText('Semi-premium is unlocked')).toBeOnTheScreen();
});
