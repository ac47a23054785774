import { TONES, type Remark, type Tone } from '../../core/advice/remark';
import type { Mood } from '../../ui/characters/art/moods';

/** Never worried: that face would scold where the words do not. */
const MOODS: Record<Tone, Mood> = {
  plain: 'happy',
  praise: 'cheering',
  prompt: 'curious',
  hint: 'curious',
  care: 'calm',
  ease: 'calm',
};

export const moodOf = ({ kind }: Remark) => MOODS[TONES[kind]];
