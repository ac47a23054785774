import { MotiView } from 'moti';
import { spring } from '../theme/tokens';
import type { Mood } from './face';
import { Musubi } from './musubi';

/** The diary's companion. It hops when it appears and whenever its mood changes. */
export function Character({ mood, size }: { mood: Mood; size: number }) {
  return (
    <MotiView
      key={mood}
      aria-hidden
      from={{ scale: 0.85, translateY: size / 12 }}
      animate={{ scale: 1, translateY: 0 }}
      transition={{ ...spring, damping: 12 }}
    >
      <Musubi mood={mood} size={size} />
    </MotiView>
  );
}
