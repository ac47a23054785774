import { EYES, MOUTHS } from './face';
import { QUESTION, SNORES, SPARKLES, SWEAT } from './flourishes';
import type { Shape } from './shapes';

export type Mood =
  'greeting' | 'happy' | 'cheering' | 'celebrating' | 'calm' | 'curious' | 'worried' | 'sleeping';

interface Expression {
  eyes: readonly Shape[];
  mouth: Shape;
  raises?: 'one arm' | 'both arms';
  flourish?: Shape;
}

export const EXPRESSIONS: Record<Mood, Expression> = {
  greeting: { eyes: EYES.open, mouth: MOUTHS.open, raises: 'one arm' },
  happy: { eyes: EYES.open, mouth: MOUTHS.smile },
  cheering: { eyes: EYES.beaming, mouth: MOUTHS.wide, raises: 'both arms', flourish: SPARKLES },
  celebrating: { eyes: EYES.squeezed, mouth: MOUTHS.wide, raises: 'both arms' },
  calm: { eyes: EYES.shut, mouth: MOUTHS.soft },
  curious: { eyes: EYES.glancing, mouth: MOUTHS.round, flourish: QUESTION },
  worried: { eyes: EYES.anxious, mouth: MOUTHS.wobbly, flourish: SWEAT },
  sleeping: { eyes: EYES.shut, mouth: MOUTHS.round, flourish: SNORES },
};
