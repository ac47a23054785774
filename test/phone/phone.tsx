import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, TextInput } from 'react-native';
import { skipOnboarding } from '../../dev/sample/skip-onboarding';
import { App } from '../../src/app/app';
import { createPhoneServices } from '../../src/platform/phone-services';
import { keychain } from '../support/modules/keychain';
import { device } from '../support/modules/op-sqlite';
import { diaryScript } from '../support/sqlite';

const appStateListeners = new Set();

beforeEach(() => {
  device.reset();
  keychain.reset();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  // React Native's own mock of the input lacks this method of the real one.
  TextInput.prototype.setSelection = jest.fn();
  jest.useFakeTimers({ now: new Date('2027-01-07T08:30+09:00') });
});

/** Starts the app on the phone's own adapters. */
export const launch = () => render(<App services={createPhoneServices()} />);

/** Starts where `onboard` ends, without going through its screens. */
export async function start() {
  await skipOnboarding(createPhoneServices());
  launch();
  await findText('Calendar');
}

/** Puts the fixture diary of that format on the phone. */
export function install(format, ...edits) {
  device.file('diary.db').exec([diaryScript(format), 'DELETE FROM settings', ...edits].join(';'));
}

export const setAppState = (state) =>
  act(async () => [...appStateListeners].forEach((listener) => listener(state)));

const PATIENCE = { timeout: 5000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const tap = async (name) => userEvent.press(await find('button', name));
/** iOS has no role for a tab, and Android gives it no label, so it is found by its text. */
export const openTab = async (name) => userEvent.press(await findText(name));
const choose = async (name) => userEvent.press(await find('radio', name));

export async function type(label, text) {
  const labelled = await screen.findAllByLabelText(label, {}, PATIENCE);
  await userEvent.paste(
    labelled.find((element) => element.type === 'TextInput'),
    text,
  );
}

export async function onboard() {
  await tap('Get started');
  await choose('Female');
  await tap('Birth date');
  await choose('1996');
  await choose('Apr');
  await choose(/April 1,/);
  await type('Height', '160');
  await type('Current weight', '60');
  await tap('Next');
  await tap('Next');
  await type('Goal weight', '55');
  await tap('Start my diary');
}
