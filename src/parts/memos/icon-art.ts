import type { Swatch } from '../../core/appearance/swatches';
import type { MemoIconName } from '../../core/memos/memo';

/** `ink` is dark and `paper` is light in any theme, so both go only on top of a swatch. */
export type Paint = Swatch | 'ink' | 'paper';

interface Stroke {
  paint: Paint;
  /** On a grid of 24 by 24. */
  path: string;
  isFilled: boolean;
}

const fill = (paint: Paint, path: string): Stroke => ({ paint, path, isFilled: true });
const line = (paint: Paint, path: string): Stroke => ({ paint, path, isFilled: false });

const disc = (radius: number) =>
  `M${12 - radius} 12a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const face = (skin: Swatch, features: string) => [fill(skin, disc(9.5)), line('ink', features)];

const FOAM = 'M5.5 9.5a2.4 2.4 0 1 1 1.3-4.5a4 4 0 0 1 7.2-.2a2.5 2.5 0 1 1 1.5 4.7z';

export const ICON_ART: Record<MemoIconName, readonly Stroke[]> = {
  happy: [
    ...face('yellow', 'M7 10.5q1.5-2.4 3 0M14 10.5q1.5-2.4 3 0'),
    fill('red', 'M9.5 14.3h5a2.5 2.5 0 0 1-5 0z'),
  ],
  calm: face('lime', 'M8.5 10v1M15.5 10v1M9.5 14.8q2.5 2 5 0'),
  sad: [
    ...face('sky', 'M8.5 10v1M15.5 10v1M9.5 16.5q2.2-2.4 4.4 0'),
    fill('paper', 'M17.3 13.6l.6 1.4a.7 .7 0 1 1-1.2 0z'),
  ],
  irritated: face('red', 'M7 8.3l3 1.5M17 8.3l-3 1.5M8.7 12v.5M15.3 12v.5M9.5 16.7q2.5-1.8 5 0'),
  tired: face(
    'purple',
    'M7 9l2.8 1.6L7 12.2M17 9l-2.8 1.6 2.8 1.6M8.5 16q1.2-1.3 2.3 0t2.4 0t2.3 0',
  ),

  sick: [
    ...face('teal', 'M7.5 9.8l2.3-.8M16.5 9.8l-2.3-.8'),
    fill('paper', 'M8 13.5h8v3q-4 3-8 0zM8 14l-3.8-1.7M16 14l3.8-1.7'),
  ],
  medicine: [
    fill('yellow', 'M8.5 8.5l-4 4a4.95 4.95 0 0 0 7 7l4-4z'),
    fill('green', 'M9 8l3.5-3.5a4.95 4.95 0 0 1 7 7L16 15z'),
    line('paper', 'M12.6 7.6l1.8-1.7'),
  ],
  period: [
    fill('red', 'M12 2.5c3 4 7 8 7 12a7 7 0 0 1-14 0c0-4 4-8 7-12z'),
    line('paper', 'M8 14.5q0 3 2.7 3.8'),
  ],
  bowel: [
    fill(
      'brown',
      'M6 15h12a3 3 0 0 1 0 6H6a3 3 0 0 1 0-6zM8 9.5h8a2.6 2.6 0 0 1 0 5.2H8a2.6 2.6 0 0 1 0-5.2z',
    ),
    fill('brown', 'M9.5 9.5q-2-3 1.5-4q1.3-.7 1-2.5q5 3 2.5 6.5z'),
    line('ink', 'M9.3 13.5v.8M14.7 13.5v.8M10.3 17q1.7 1.5 3.4 0'),
  ],
  sleep: [
    fill('indigo', 'M10 3.5a9 9 0 1 0 10.3 11.3A8.3 8.3 0 0 1 10 3.5z'),
    line('yellow', 'M15.5 4h5l-5 5.5h5'),
  ],

  drinks: [
    line('orange', 'M16 11h3q2 0 2 2v2.5q0 2-2 2h-3'),
    fill('orange', 'M5 8h11v11q0 2-2 2H7q-2 0-2-2z'),
    line('paper', 'M8.5 13v5M12.5 13v5'),
    fill('paper', FOAM),
    line('orange', FOAM),
  ],
  eatingOut: [
    fill('sky', disc(9.5)),
    line('paper', 'M6.5 7v2.5a2.5 2.5 0 0 0 5 0V7M9 7v10.5M16.5 13v4.5'),
    fill('paper', 'M16.5 6.8V13h-1.8q-.3-4.5 1.8-6.2z'),
  ],
  party: [
    fill('yellow', 'M3 21l4.5-12.5 8 8z'),
    line('red', 'M6.2 12.5l5.3 5.3M4.7 16.7l2.6 2.6M19 4.5l1.5-1.5'),
    line('sky', 'M13 11q.5-3 3.5-3.5M5 4.5v.1'),
    line('pink', 'M11 7q1.5-2 0-4M20 18v.1'),
    line('green', 'M17 13q2-1.5 4.5 0'),
  ],
  sweets: [
    fill('brown', 'M6 14h12l-1.5 7.3h-9z'),
    fill('pink', 'M6 14a2.3 2.3 0 0 1 0-4.6q1-3.4 6-3.4t6 3.4a2.3 2.3 0 0 1 0 4.6z'),
    fill('red', 'M10.5 4a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0'),
    line('paper', 'M10 17v2.3M14 17v2.3M8 11v.1M12 9.5v.1M16 11v.1'),
  ],
  cooking: [
    fill('orange', 'M4.5 11h15v6.5q0 3.5-3.5 3.5H8q-3.5 0-3.5-3.5zM2 14h20'),
    line('red', 'M3.5 10.5h17'),
    line('grey', 'M8 3q-1.5 1 0 2t0 2M12 3q-1.5 1 0 2t0 2M16 3q-1.5 1 0 2t0 2'),
  ],

  workout: [
    fill('grey', 'M8 11.3h8v1.4H8z'),
    fill('indigo', 'M5.5 6.5H8v11H5.5zM16 6.5h2.5v11H16zM2 9.5h2v5H2zM20 9.5h2v5h-2z'),
  ],
  travel: [
    fill(
      'sky',
      'M21 3q.5 2-1.5 4L16.5 10l2.5 9.5-1.5 1.5-4.5-7.5-4 3.5.3 3.3-1 1-2-3.6-3.6-2 1-1L7 15l3.5-4L3 6.5 4.5 5 14 7.5l3-3q2-2 4-1.5z',
    ),
  ],
  work: [
    line('teal', 'M8.5 8V5.5q0-1.5 1.5-1.5h4q1.5 0 1.5 1.5V8'),
    fill('teal', 'M5 8h14q2 0 2 2v8q0 2-2 2H5q-2 0-2-2v-8q0-2 2-2z'),
    line('paper', 'M5.5 12.5q6.5 2.5 13 0M12 12.8v2.4'),
  ],
  heart: [
    fill(
      'pink',
      'M12 20.5C6 16.5 2.5 13 2.5 9a4.9 4.9 0 0 1 9.5-1.7A4.9 4.9 0 0 1 21.5 9c0 4-3.5 7.5-9.5 11.5z',
    ),
    line('paper', 'M5.3 9q.2-1.8 1.9-2'),
  ],
  star: [
    fill('yellow', 'M12 2.5l3.2 5.7 6.3 1.3-4.4 4.8.8 6.4-5.9-2.7-5.9 2.7.8-6.4-4.4-4.8 6.3-1.3z'),
    line('ink', 'M9.8 11.3v.6M14.2 11.3v.6M10.8 14.3q1.2 1 2.4 0'),
  ],
};
