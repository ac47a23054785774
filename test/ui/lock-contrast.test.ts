import { hex as contrast } from 'wcag-contrast';
import { LOCK_THEMES } from '../../src/features/lock/lock-themes';

test.each(Object.entries(LOCK_THEMES))('the %s lock has its text at WCAG AA', (_, { colors }) => {
  expect(contrast(colors.text, colors.page)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(colors.text, colors.well)).toBeGreaterThanOrEqual(4.5);
  expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
});
