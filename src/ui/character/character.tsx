import { MotiView } from 'moti';
import type { CharacterName } from '../../domain/appearance';
import { spring } from '../theme/tokens';
import type { Mood } from './face';
import { Musubi } from './musubi';

interface CharacterProps {
  /** Left out, it is the one that the user chose. */
  name?: CharacterName;
  mood: Mood;
  size: number;
}

/** The diary's companion. It hops when it appears and whenever its mood changes. */
export function Character({ name, mood, size }: CharacterProps) {
  return (
    <MotiView
      key={`${name} ${mood}`}
      aria-hidden
      from={{ scale: 0.85, translateY: size / 12 }}
      animate={{ scale: 1, translateY: 0 }}
      transition={{ ...spring, damping: 12 }}
    >
      <Musubi mood={mood} size={size} />
    </MotiView>
  );
}
