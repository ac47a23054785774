import type { CharacterName } from '../../../core/appearance/appearance';
import { chacha } from './cast/chacha';
import { donko } from './cast/donko';
import { kabu } from './cast/kabu';
import { meji } from './cast/meji';
import { mikan } from './cast/mikan';
import { musubi } from './cast/musubi';
import { CHEEKS } from './face';
import type { Figure } from './figure';
import { EXPRESSIONS, type Mood } from './moods';
import { CANVAS, INK, placed, WHITE, type Shape } from './shapes';

const CAST: Record<CharacterName, Figure> = { musubi, mikan, chacha, meji, kabu, donko };

const RIM_WIDTH = 7;

/** A sticker's white edge, which keeps the dark outline visible on a dark ground. */
const rimOf = (shapes: readonly Shape[]): Shape[] =>
  shapes
    .filter(({ stroke }) => stroke === INK)
    .map((shape) => ({ ...shape, stroke: WHITE, strokeWidth: RIM_WIDTH }));

/** A character in a mood, as layers from back to front. The middle one is the arm that waves. */
export function pose(name: CharacterName, mood: Mood) {
  const { body, eyeLevel, feature, arms } = CAST[name];
  const { eyes, mouth, raises, flourish } = EXPRESSIONS[mood];
  const { shoulder, degrees, right, left = right } = arms;

  const leftDegrees = raises === 'both arms' ? degrees.up : degrees.down;
  const rightDegrees = raises ? degrees.up : degrees.down;

  const leftArm = placed(
    `translate(${CANVAS - shoulder.x} ${shoulder.y}) scale(-1 1) rotate(${leftDegrees})`,
    [left],
  );
  const rightArm = placed(`translate(${shoulder.x} ${shoulder.y}) rotate(${rightDegrees})`, [
    right,
  ]);
  const face = placed(
    `translate(${CANVAS / 2} ${eyeLevel})`,
    [CHEEKS, ...eyes, mouth].concat(feature ?? []),
  );

  const layers = [
    rimOf([...leftArm, ...body]),
    [...rimOf(rightArm), ...rightArm],
    [...leftArm, ...body, ...face].concat(flourish ?? []),
  ] as const;

  return { layers, shoulder };
}
