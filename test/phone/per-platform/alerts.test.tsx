import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { notificationCentre as centre } from '../../support/modules/notifications';
import { find, findText, launch, openTab, start, tap } from '../phone';

const TODAYS_LUNCH = '2-2027-01-07';

beforeEach(() => centre.reset());

async function turnLunchAlertOn() {
  await start();
  await openTab('Settings');
  await tap('Notifications');
  expect(centre.timesAsked).toBe(0);

  await userEvent.press(await find('switch', /^Lunch/));
  await waitFor(() => expect(centre.pending.size).toBe(64));
}

test('a tap launches into Add Food; logging cancels the alert, and taking that back restores it', async () => {
  await turnLunchAlertOn();
  screen.unmount();

  await act(async () => centre.tap(centre.pending.get(TODAYS_LUNCH)));
  launch();
  await tap('Add Rice');
  await waitFor(() => expect(centre.pending.has(TODAYS_LUNCH)).toBe(false));
  expect(centre.pending.size).toBe(64);

  await tap('Undo');
  await waitFor(() => expect(centre.pending.has(TODAYS_LUNCH)).toBe(true));
  expect(centre.pending.size).toBe(64);
});

test('when permission is denied, the message leads to the system settings', async () => {
  centre.userAllows = false;
  await turnLunchAlertOn();

  await userEvent.press(await findText('Enable notifications in system settings'));
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});
