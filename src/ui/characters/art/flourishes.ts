import { line, oval, patch } from './shapes';

// These float in the canvas's top corners, which every character leaves free.

const GOLD = '#F7C548';
const PINK = '#F2789F';
const SKY = '#6DBDF2';
const LILAC = '#9199EE';

export const SPARKLES = patch(
  GOLD,
  'M13 8q1 9 10 10q-9 1-10 10q-1-9-10-10q9-1 10-10zM109 14q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z',
);

export const QUESTION = line(LILAC, 'M6 11q1-7 8-6t4 9q-5 3-4.5 6M13.5 27v.1', 3.6);

export const SWEAT = patch(SKY, 'M105 14q-7 10-5 14.5t7.5 2.5t-2.5-17z');

export const SNORES = line(LILAC, 'M104 4h11l-11 12h11M103 23h6l-6 7h6');

export const CONFETTI = [
  line(PINK, 'M9 30q-5-6 1-9t1-10M101 5l-3 5M114 42l3-2', 3.2),
  line(SKY, 'M108 29q7-1 5-7t4-9M22 5l3 4M3 44l3 2', 3.2),
  patch(GOLD, oval(38, 5, 2.6) + oval(104, 18, 2.6) + oval(4, 5, 2.2) + oval(114, 100, 2.4)),
  patch(LILAC, oval(84, 5, 2.4) + oval(19, 18, 2.2) + oval(6, 84, 2.4)),
];
