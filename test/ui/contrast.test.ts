import { Buffer } from 'buffer';
import { hex as contrast, rgb as rgbContrast } from 'wcag-contrast';
import { THEMES } from '../../src/ui/theme/themes';

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT = [
  ...pairs(
    ['text', 'muted', 'accentText', 'overText', 'danger', 'saturday', 'holiday'],
    ['page', 'card', 'well', 'accentSoft', 'withinSoft', 'overSoft'],
  ),
  ...pairs(['text', 'saturday', 'holiday'], ['cycleSoft']),
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
];

const CONTROLS = pairs(['accent', 'outline'], ['page', 'card']);

const channels = (color) => [...Buffer.from(color.slice(1), 'hex')];

/** A tag's ground is its swatch at a fifth of full strength. */
const tinted = (ground, swatch) =>
  channels(ground).map((channel, index) => channel * 0.8 + channels(swatch)[index] * 0.2);

describe.each(Object.entries(THEMES))('the %s theme', (_, { colors, swatches }) => {
  const below =
    (ratio) =>
    ([ink, ground]) =>
      contrast(colors[ink], colors[ground]) < ratio;

  test('has all its text at WCAG AA', () => {
    expect(TEXT.filter(below(4.5))).toEqual([]);
  });

  test('has the text of every tag at WCAG AA', () => {
    for (const swatch of Object.values(swatches)) {
      expect(rgbContrast(channels(colors.text), tinted(colors.card, swatch))).toBeGreaterThan(4.5);
    }
  });

  test('has the edges of its controls at WCAG AA', () => {
    expect(CONTROLS.filter(below(3))).toEqual([]);
  });
});

test('no accent is a green or an amber, which mean within and over target', () => {
  const isGreenOrAmber = (color) => {
    const [, green, blue] = channels(color);
    return green - blue > 16;
  };

  for (const { colors } of Object.values(THEMES)) {
    expect([colors.accent, colors.within, colors.over].filter(isGreenOrAmber)).toEqual([
      colors.within,
      colors.over,
    ]);
  }
});
