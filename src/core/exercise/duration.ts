import { foldWidth } from '../text/characters';
import { parseNumber } from '../text/number-text';

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const HOURS = String.raw`(${NUMBER}) ?(?:時間|hours?|hrs?|h)(半)?`;
const MINUTES = String.raw`(${NUMBER}) ?(?:分間?|[ふぷ]ん|minutes?|mins?)`;

/** A pace such as キロ6分 is no duration. */
const DURATION = new RegExp(
  String.raw`(?:を|\bfor )?(?<![\d.,]|キロ)(?:${HOURS}(?: ?${MINUTES})?|${MINUTES})(?![a-z])(?:の| of\b)?`,
  'i',
);

/** Parts `ウォーキング 30分` or `1.5 hours of tennis` into the words to search for and the minutes. */
export function splitDuration(query: string): { words: string; minutes: number | null } {
  const text = foldWidth(query);
  const match = DURATION.exec(text);
  if (!match) return { words: query, minutes: null };

  const [, hours = '0', half, afterHours, alone = '0'] = match;
  const minutes =
    60 * (parseNumber(hours) ?? 0) + (half ? 30 : 0) + (parseNumber(afterHours ?? alone) ?? 0);

  return { words: text.replace(DURATION, ' ').trim(), minutes: Math.round(minutes) };
}
