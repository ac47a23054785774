import type { Figure } from '../figure';
import { marked, outlined, oval, patch, WHITE } from '../shapes';

const FEATHERS = '#C6DC7A';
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
      patch('#FFFBEA', 'M24 85q14-12 36-12t36 12q-8 19-36 19t-36-19z'),
      patch('#FBE77E', 'M42 80q2-14 18-14t18 14q-1 9-10 7q-8 8-16 0q-9 2-10-7z'),
      patch(WHITE, oval(45, 60, 7.4, 7.8) + oval(75, 60, 7.4, 7.8)),
    ),
  ],
  arms: {
    shoulder: { x: 87, y: 68 },
    right: outlined(WINGS, 'M0-9q14-3 27 3q2 6-5 7q1 6-6 6q-5 6-16 2z'),
    degrees: { down: 48, up: -30 },
  },
};
