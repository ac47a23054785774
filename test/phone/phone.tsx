import { render, screen, userEvent } from '@testing-library/react-native';
import { createPhoneServices } from '../../src/adapters/phone-services';
import { shippedCatalogue } from '../../src/adapters/sqlite';
import { App } from '../../src/App';
import { device, shippedEdition } from '../support/op-sqlite';

beforeEach(() => {
  device.reset();
  jest.useFakeTimers({ now: new Date('2027-01-07T08:30+09:00') });
});

/** Starts the app on the phone's own adapters. */
export function launch() {
  const services = { ...createPhoneServices(), catalogueFile: shippedCatalogue(shippedEdition()) };
  render(<App services={services} />);
}

const PATIENCE = { timeout: 5000 };

export const find = (role, name) => screen.findByRole(role, { name }, PATIENCE);
export const findText = (text) => screen.findByText(text, {}, PATIENCE);
export const tap = async (name) => userEvent.press(await find('button', name));
export const choose = async (name) => userEvent.press(await find('radio', name));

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
