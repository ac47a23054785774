import { fireEvent, screen, within } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { find, openTab, start, tap } from '../phone';

// The library's own mock makes plain views of these, which could not be told apart.
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
  KeyboardStickyView: 'KeyboardStickyView',
}));

const HOME_BAR = 34;

/** The views around an element that move or make room when the keyboard opens. */
function moversOf({ parent }) {
  if (!parent) return [];

  const isMover = typeof parent.type === 'string' && /^Keyboard.+View$/.test(parent.type);
  return isMover ? [parent.type, ...moversOf(parent)] : moversOf(parent);
}

const field = (label) => screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput');

beforeEach(async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, right: 0, bottom: HOME_BAR, left: 0 });
  await start();
  await openTab('Log');
});

test('a form makes room for the keyboard once, and its footer rides on it', async () => {
  await tap('Log weight');

  expect(moversOf(await find('button', 'Save'))).toEqual(['KeyboardStickyView']);
  expect(moversOf(field('Weight'))).toEqual(['KeyboardAwareScrollView']);

  const footer = screen.UNSAFE_getByType('KeyboardStickyView');
  const body = screen.UNSAFE_getByType('KeyboardAwareScrollView');
  fireEvent(within(footer).getByText('Save'), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });

  expect(body.props.bottomOffset).toBeGreaterThan(200);
  expect(body.props.extraKeyboardSpace).toBe(-HOME_BAR);
  expect(footer.props.offset).toEqual({ opened: HOME_BAR });
});

test('a list and a sheet over it each make room once', async () => {
  await tap('Add food');
  expect(moversOf(await find('searchbox'))).toEqual(['KeyboardAvoidingView']);

  await tap(/^Natto,/);
  expect(moversOf(await find('button', 'Save'))).toEqual(['KeyboardAvoidingView']);
  expect(moversOf(field('Quantity'))).toEqual(['KeyboardAvoidingView']);
});
