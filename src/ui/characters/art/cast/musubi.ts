import { FEET, PAW, type Figure } from '../figure';
import { INK, line, marked, outlined, oval, patch, WHITE } from '../shapes';

export const NORI = '#3E5A4C';

const BLOSSOM = [
  oval(79, 19.5, 5),
  oval(85, 25, 5),
  oval(81.6, 32.4, 5),
  oval(73.5, 31.5, 5),
  oval(72, 23.5, 5),
].join('');

/** A rice ball with a plum blossom. */
export const musubi: Figure = {
  eyeLevel: 63,
  body: [
    outlined(WHITE, FEET),
    ...marked(
      WHITE,
      'M60 17c11 0 17 8 24 19c8 12 19 30 19 45c0 17-15 23-43 23s-43-6-43-23c0-15 11-33 19-45c7-11 13-19 24-19z',
      patch('#F8E9E4', 'M17 83q8 13 43 13t43-13q-1 21-43 21t-43-21z'),
      patch(NORI, 'M43 103v-14q0-5 5-5h24q5 0 5 5v14q-17 2-34 0z'),
      line('#648472', 'M49 90v7', 2.4),
      line('#EBD9D3', 'M52 31l3-2M46 42l2-3M59 40l3 1'),
    ),
    line(INK, BLOSSOM, 4.4),
    patch('#F57C9D', BLOSSOM),
    patch('#FFE08A', oval(78.2, 26.4, 3.5)),
  ],
  arms: {
    shoulder: { x: 92, y: 71 },
    right: outlined(WHITE, PAW),
    degrees: { down: 36, up: -42 },
  },
};
