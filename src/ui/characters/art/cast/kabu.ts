import { PAW, type Figure } from '../figure';
import { line, marked, outlined, patch } from '../shapes';

const FLESH = '#FFDDE6';
const SKIN = '#EC6A9A';

/** A red turnip, balanced on its root. */
export const kabu: Figure = {
  eyeLevel: 72,
  body: [
    outlined(
      '#63B06E',
      'M56 44q-19-1-25-13q-5-13 4-15q19 0 24 26zM64 44q19-1 25-13q5-13-4-15q-19 0-24 26z',
    ),
    outlined('#8CCD7C', 'M56 43q-10-16-7-27q3-10 11-10t11 10q3 11-7 27z'),
    line('#D3F0BC', 'M60 36v-19M47 35l-9-10M73 35l9-10', 2.2),
    ...marked(
      FLESH,
      'M60 40c24 0 40 13 40 32c0 18-15 27-32 30q-4 5 3 11q-14 1-19-11c-17-3-32-12-32-30c0-19 16-32 40-32z',
      patch(
        SKIN,
        'M20.5 67c2-16 17-27 39.5-27s37.5 11 39.5 27q-11 1-16-9q-12 9-23.5-1q-11.5 10-23.5 1q-5 10-16 9z',
      ),
      line('#FFB3CC', 'M35 52q4-4 10-5'),
      line('#EFB0C3', 'M50 94q4 1.5 8 1.5M68 93l5-1', 2),
    ),
  ],
  arms: {
    shoulder: { x: 88, y: 80 },
    right: outlined(FLESH, PAW),
    degrees: { down: 34, up: -30 },
  },
};
