import { INK, line, outlined, oval, patch, WHITE } from './shapes';

// A face is measured from the point between its eyes.

const TONGUE = '#F2788F';

const openEyes = (glance: number) => [
  patch(INK, oval(glance - 15, 0, 4.4, 5.1) + oval(glance + 15, 0, 4.4, 5.1)),
  patch(WHITE, oval(glance - 13.6, -2, 1.7) + oval(glance + 16.4, -2, 1.7)),
];

export const CHEEKS = patch('#FFB6C3', oval(-24.5, 9.5, 6.2, 4.2) + oval(24.5, 9.5, 6.2, 4.2));

export const EYES = {
  open: openEyes(0),
  glancing: openEyes(-1.5),
  anxious: [...openEyes(0), line(INK, 'M-20-8l8-3M20-8l-8-3', 2.2)],
  beaming: [line(INK, 'M-20 2q5-8 10 0M10 2q5-8 10 0')],
  squeezed: [line(INK, 'M-19-4l8 4l-8 4M19-4l-8 4l8 4')],
  shut: [line(INK, 'M-20-1q5 6 10 0M10-1q5 6 10 0')],
};

export const MOUTHS = {
  smile: line(INK, 'M-6 7q3 4.4 6 0q3 4.4 6 0', 2.2),
  soft: line(INK, 'M-4 8q4 3.5 8 0', 2.2),
  open: outlined(TONGUE, 'M-5 7.5q5 1 10 0q0 8-5 8t-5-8z', 2.2),
  wide: outlined(TONGUE, 'M-6.5 7h13q0 11-6.5 11t-6.5-11z', 2.2),
  round: outlined(TONGUE, oval(0, 10.5, 2.6, 3), 2),
  wobbly: line(INK, 'M-5 10q2.5-3 5-1t5-1', 2.2),
};
