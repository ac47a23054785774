import { FEET, type Figure } from '../figure';
import { line, marked, outlined, oval, patch, WHITE } from '../shapes';

const GLAZE = '#C4E2F5';
const INDIGO = '#6C97D2';

/** A polka-dot teapot, whose spout and side handle serve as arms. */
export const chacha: Figure = {
  eyeLevel: 68,
  body: [
    line('#A9C4DE', 'M76 24q-3-4 0-7t0-7M85 28q-3-4 0-7t0-6'),
    outlined(INDIGO, FEET),
    outlined(WHITE, oval(60, 24, 6.5, 6)),
    ...marked(
      GLAZE,
      'M60 40c26 0 39 16 39 35c0 20-15 29-39 29s-39-9-39-29c0-19 13-35 39-35z',
      patch(INDIGO, 'M22.5 85q37.5 11 75 0q-7 19-37.5 19t-37.5-19z'),
      line(WHITE, 'M35 93.5h.1M47 96.5h.1M60 97.5h.1M73 96.5h.1M85 93.5h.1', 4.6),
      line(WHITE, 'M29 65q2-7 7-11'),
    ),
    outlined(INDIGO, 'M35 45q3-16 25-16t25 16q-25 8-50 0z'),
    line(WHITE, 'M47 40h.1M60 37.5h.1M73 40h.1', 4.6),
  ],
  arms: {
    shoulder: { x: 89, y: 72 },
    right: outlined('#E3B98A', 'M0-3l23-3.5q4 0 4 6.5t-4 6.5l-23-3.5z'),
    left: outlined(GLAZE, 'M2-7q11 3 13-9q5-3 11 0q-1 26-24 28z'),
    degrees: { down: -4, up: -30 },
  },
};
