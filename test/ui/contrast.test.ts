import { hex as contrast } from 'wcag-contrast';
import { THEMES } from '../../src/ui/theme/themes';

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT = [
  ...pairs(
    ['text', 'muted', 'accentText', 'overText', 'danger', 'saturday', 'holiday'],
    ['page', 'card', 'well', 'accentSoft', 'withinSoft', 'overSoft'],
  ),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
];

const CONTROLS = pairs(['accent', 'outline'], ['page', 'card']);

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors }) => {
  const below =
    (ratio) =>
    ([ink, ground]) =>
      contrast(colors[ink], colors[ground]) < ratio;

  test('has all its text at WCAG AA', () => {
    expect(TEXT.filter(below(4.5))).toEqual([]);
  });

  test('has the edges of its controls at WCAG AA', () => {
    expect(CONTROLS.filter(below(3))).toEqual([]);
  });
});
