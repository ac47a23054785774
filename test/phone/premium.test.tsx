import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { keychain } from '../support/modules/keychain';
import { setOnline } from '../support/modules/network';
import { findText, launch, openTab, start, tap } from './phone';

const order = (status) => ({ orderId: 'order-1', status });

let requests;

beforeEach(() => {
  keychain.reset();
  requests = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
});
afterEach(() => requests.mockRestore());

const replyWith = (body) => requests.mockResolvedValueOnce({ ok: true, json: async () => body });

async function openPremium(backendUrl) {
  Constants.expoConfig.extra.backendUrl = backendUrl;
  await start();
  await openTab('Settings');
  await tap('Semi-premium');
}

test('a build with no backend address says that purchases are unavailable', async () => {
  await openPremium(undefined);

  expect(await findText('Purchases are unavailable')).toBeOnTheScreen();
});

test("a purchase is made with the keychain's key, and a refund is learnt online", async () => {
  await openPremium('https://diary.example');
  replyWith(order('PENDING'));
  replyWith(order('COMPLETED'));
  await tap('Buy semi-premium');
  await tap('Confirm');
  await findText('Semi-premium is unlocked');

  const key = keychain.items.get('purchaseKey').password;
  expect(key).toMatch(/^[0-9a-f]{32}$/);
  expect(requests).toHaveBeenLastCalledWith(
    'https://diary.example/purchases/order-1/confirm',
    expect.objectContaining({ method: 'POST', headers: { Authorization: `Bearer ${key}` } }),
  );

  replyWith([order('REFUNDED')]);
  for (const isOnline of [false, true]) act(() => setOnline(isOnline));
  expect(await findText('Your purchase was refunded')).toBeOnTheScreen();
});

test('nothing is ordered while the keychain cannot keep the key', async () => {
  await openPremium('https://diary.example');
  keychain.isBroken = true;
  await tap('Buy semi-premium');

  expect(await findText('Purchase not completed')).toBeOnTheScreen();
  expect(requests).not.toHaveBeenCalled();
});

test('a reply whose body never ends is given up on after five seconds', async () => {
  await openPremium('https://diary.example');
  replyWith(new Promise(() => undefined));
  await tap('Buy semi-premium');
  await findText('One moment…');
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText(/pending until you try again/)).toBeOnTheScreen();
});

async function reopenPremium() {
  screen.unmount();
  launch();
  await openTab('Settings');
  await tap('Semi-premium');
}

test('closing the app at the confirmation is not blamed on the server', async () => {
  await openPremium('https://diary.example');
  replyWith(order('PENDING'));
  await tap('Buy semi-premium');
  await findText('Confirm your purchase');
  await reopenPremium();

  expect(await findText(/pending until you try again/)).toBeOnTheScreen();
  expect(screen.queryByText(/server/)).toBeNull();
});

test('a purchase that an outage held up completes when its screen is opened again', async () => {
  await openPremium('https://diary.example');
  replyWith(order('PENDING'));
  await tap('Buy semi-premium');
  await tap('Confirm');
  await findText(/The server isn’t available/);
  await tap('Back');

  replyWith(order('PENDING'));
  replyWith(order('COMPLETED'));
  await tap('Semi-premium');

  expect(await findText('Semi-premium is unlocked')).toBeOnTheScreen();
});
