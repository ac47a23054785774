import { FEET, PAW, type Figure } from '../figure';
import { line, marked, outlined, patch } from '../shapes';

const STEM = '#FFF1D9';

/** A shiitake, with the star that cooks cut into its cap. */
export const donko: Figure = {
  eyeLevel: 75,
  feature: line('#F2788F', 'M-26 8l-2 3M-21 8l-2 3M23 8l-2 3M28 8l-2 3', 1.4),
  body: [
    outlined(STEM, FEET),
    ...marked(
      STEM,
      'M35 54q-9 18-9 31c0 15 14 20 34 20s34-5 34-20q0-13-9-31z',
      patch('#F0D9B5', 'M35 54h50l4.5 10q-29.5 5-59 0z'),
    ),
    ...marked(
      '#B07A55',
      'M60 13c26 0 46 20 46 35c0 11-21 12-46 12s-46-1-46-12c0-15 20-35 46-35z',
      patch('#96623F', 'M14 46q9 7 46 7t46-7q2 14-46 14t-46-14z'),
      patch(
        STEM,
        'M60 19l3.5 9l13.5-3l-9.5 8l9.5 8l-13.5-3l-3.5 9l-3.5-9l-13.5 3l9.5-8l-9.5-8l13.5 3z',
      ),
      line('#D3A683', 'M25 39q4-8 11-12'),
    ),
  ],
  arms: {
    shoulder: { x: 84, y: 84 },
    right: outlined(STEM, PAW),
    degrees: { down: 36, up: -32 },
  },
};
