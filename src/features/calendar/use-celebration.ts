import { useIsFocused } from '@react-navigation/native';
import type { Mood } from '../../ui/characters/art/moods';

/** Good news is logged on another screen, so the jumping waits until the calendar is in view. */
export const useCelebration = (): Mood => (useIsFocused() ? 'celebrating' : 'happy');
