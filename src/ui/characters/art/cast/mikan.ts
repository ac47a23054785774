import { FEET, PAW, type Figure } from '../figure';
import { line, marked, outlined, oval, patch } from '../shapes';

const FUR = '#FFF7E8';
const GINGER = '#F3B775';
const COCOA = '#94746A';

/** A plump calico cat with a mandarin on her head. */
export const mikan: Figure = {
  eyeLevel: 61,
  feature: patch('#F2788F', 'M-2.6 3.6q2.6-1.6 5.2 0q-.6 3-2.6 3t-2.6-3z'),
  body: [
    outlined(COCOA, 'M38 103q-9 9-21 7q-11-3-10-10q3-6 8-2q7 7 16-3z'),
    outlined(FUR, FEET),
    ...marked(
      FUR,
      'M60 31q7 0 14 2q7-10 15-12q6 0 4 26q6 14 6 31c0 20-15 26-39 26s-39-6-39-26q0-17 6-31q-2-26 4-26q8 2 15 12q7-2 14-2z',
      patch(GINGER, 'M23.5 58q1-6 3.5-11q-2-26 4-26q8 2 15 12q5-2 11-2q0 14-11 19t-22.5 8z'),
      patch(COCOA, 'M69 32l5 1q7-10 15-12q6 0 4 26l2.5 6q-25-1-26.5-21z'),
      patch('#FFC9CE', 'M32.5 28q5 2 8 8l-8 5zM87.5 28q-5 2-8 8l8 5z'),
      patch('#F8E6CC', 'M21.5 85q10 12 38.5 12t38.5-12q-4 19-38.5 19t-38.5-19z'),
      patch(GINGER, 'M99 79q-1 21-24 24q-5-21 24-24z'),
    ),
    outlined('#FF9D33', oval(60, 23, 12, 9.5), 2.4),
    line('#FFD39A', 'M53 22q1-3 4-3.5', 2),
    outlined('#7CBF63', 'M60 14q2-8 12-6q-2 8-12 6z', 2),
  ],
  arms: {
    shoulder: { x: 90, y: 76 },
    right: outlined(GINGER, PAW),
    left: outlined(FUR, PAW),
    degrees: { down: 30, up: -40 },
  },
};
