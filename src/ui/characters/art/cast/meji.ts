import type { Figure } from '../figure';
import { line, marked, outlined, patch } from '../shapes';

const FEATHERS = '#B9D66B';
const WINGS = '#98BC5A';
const BEAK = '#FFB347';

/** A Japanese white-eye. */
export const meji: Figure = {
  eyeLevel: 60,
  feature: outlined(BEAK, 'M-6.5 7q6.5-7 13 0q-2 5.5-6.5 5.5t-6.5-5.5z', 2.2),
  body: [
    outlined(BEAK, 'M46 101l-5 8q6 4 13 0l-2-8zM74 101l5 8q-6 4-13 0l2-8z', 2.4),
    outlined(WINGS, 'M56 28q-11-7-7-12q5-2 9 5q0-13 7-12q6 3 0 19z'),
    ...marked(
      FEATHERS,
      'M60 24c25 0 39 21 39 45c0 23-16 35-39 35s-39-12-39-35c0-24 14-45 39-45z',
      patch(
        '#FFFDF2',
        'M60 55q-5-10-16-10q-17 1-17 25q0 13 4 24q10 10 29 10t29-10q4-11 4-24q0-24-17-25q-11 0-16 10z',
      ),
      patch('#FDF0A6', 'M31 94q10-11 29-11t29 11q-10 10-29 10t-29-10z'),
      line('#E3C24D', 'M47 91q3 4 6 0M57 95q3 4 6 0M67 91q3 4 6 0', 1.8),
      line('#E6F2B5', 'M37 39q4-5 10-7'),
    ),
  ],
  arms: {
    shoulder: { x: 88, y: 66 },
    right: outlined(WINGS, 'M0-9q14-3 27 3q2 6-5 7q1 6-6 6q-5 6-16 2z'),
    degrees: { down: 48, up: -30 },
  },
};
