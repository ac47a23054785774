import { userEvent, waitFor } from '@testing-library/react-native';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { THEMES } from '../../src/ui/theme/themes';
import { find, launch, openTab, start, tap } from './phone';

test('the splash screen stays until the first screen is there', async () => {
  jest.clearAllMocks();
  launch();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  await find('button', 'Get started');
  expect(hide).toHaveBeenCalled();
});

test("the window behind the app takes the theme's colour", async () => {
  await start();
  await openTab('Settings');
  await tap('Theme');
  await userEvent.press(await find('radio', 'Night blossom'));

  await waitFor(() =>
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.yozakura.colors.page),
  );
});
