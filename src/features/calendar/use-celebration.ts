import { useIsFocused } from '@react-navigation/native';
import type { Mood } from '../../ui/characters/art/moods';

/** The character celebrates only once the calendar is in view, since the cause is logged elsewhere. */
export const useCelebration = (): Mood => (useIsFocused() ? 'celebrating' : 'happy');
