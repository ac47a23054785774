import { roomForPhotos, storedSize } from '../../../src/core/memos/photo';
import { countCharacters } from '../../../src/core/text/characters';

test.each(['あ', '𠮷', 'か\u3099', '葛\u{E0100}', '🇯🇵', '👨‍👩‍👧', '\r\n'])(
  '%j is one character',
  (text) => {
    expect(countCharacters(text)).toBe(1);
  },
);

test.each([
  [4032, 3024, 1280, 960],
  [3024, 4032, 960, 1280],
  [640, 480, 640, 480],
  [9000, 2, 1280, 1],
])('a picture of %i × %i is stored at %i × %i', (width, height, storedWidth, storedHeight) => {
  expect(storedSize({ width, height })).toEqual({ width: storedWidth, height: storedHeight });
});

test.each([
  [0, 1, 4],
  [1, 0, 3],
  [4, 0, 0],
])('a memo with %i photos takes %i more, or %i with semi-premium', (count, free, premium) => {
  expect([roomForPhotos(count, false), roomForPhotos(count, true)]).toEqual([free, premium]);
});
