import { hex as contrast } from 'wcag-contrast';
import { darkTheme, lightTheme } from '../../src/ui/theme/themes';

const SURFACES = ['page', 'card', 'well', 'accentSoft', 'withinSoft', 'overSoft'];
const INKS = ['text', 'muted', 'accentText', 'overText', 'danger', 'saturday', 'holiday'];

const PAIRS = [
  ...INKS.flatMap((ink) => SURFACES.map((surface) => [ink, surface])),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
];

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('all text in the %s theme meets WCAG AA', (_, { colors }) => {
  expect(PAIRS.filter(([ink, surface]) => contrast(colors[ink], colors[surface]) < 4.5)).toEqual(
    [],
  );
});
