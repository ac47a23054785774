export type { Mood } from './art/moods';
