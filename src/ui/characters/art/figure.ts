import type { Shape } from './shapes';

/** What sets one character apart. Faces and poses are shared. */
export interface Figure {
  body: readonly Shape[];
  /** How far down the canvas the eyes are. */
  eyeLevel: number;
  /** A nose, a beak or freckles. It lies over the face, and is measured from between the eyes. */
  feature?: Shape;
  arms: {
    /** The shoulder on the right of the picture. The other arm mirrors it. */
    shoulder: { x: number; y: number };
    /** Drawn from the shoulder, pointing right. */
    right: Shape;
    left?: Shape;
    degrees: { down: number; up: number };
  };
}

export const PAW = 'M0-5.5h18a5.5 5.5 0 0 1 0 11h-18z';

export const FEET = 'M39 100q-3 11 6 11t7-9M81 100q3 11-6 11t-7-9';
