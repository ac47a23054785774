import type { MotiView } from 'moti';
import type { ComponentProps } from 'react';
import { spring } from '../theme/tokens';
import type { Mood } from './art/moods';

/** Each plays once and ends on the drawing as it is, which is all that reduced motion shows. */
export type Motion = Pick<ComponentProps<typeof MotiView>, 'from' | 'animate' | 'transition'>;

const steps = (stepMs: number) => ({ type: 'timing', duration: stepMs }) as const;

const POP: Motion = {
  from: { scale: 0.85 },
  animate: { scale: 1 },
  transition: { ...spring, damping: 12 },
};

const rock = (degrees: number[], stepMs: number): Motion => ({
  from: { rotate: '0deg' },
  animate: { rotate: [...degrees, 0].map((angle) => `${angle}deg`) },
  transition: steps(stepMs),
});

const breathe = (heights: number[], stepMs: number): Motion => ({
  from: { scaleY: 1 },
  animate: { scaleY: [...heights, 1] },
  transition: steps(stepMs),
});

/** Crouches, stretches in the air and squashes on landing. */
const hop = (heights: number[]): Motion => ({
  from: { translateY: 0, scaleY: 0.88 },
  animate: {
    translateY: heights.flatMap((height) => [-height, 0]),
    scaleY: [...heights.flatMap(() => [1.05, 0.92]), 1],
  },
  transition: steps(170),
});

export const BODY_MOTIONS: Record<Mood, (size: number) => Motion> = {
  greeting: () => rock([-5, -4], 400),
  happy: () => POP,
  cheering: (size) => hop([size / 9]),
  celebrating: (size) => hop([size / 8, size / 8, size / 14]),
  calm: () => breathe([0.93], 260),
  curious: () => rock([8, 7], 350),
  worried: () => rock([-3, 3, -3, 3], 80),
  sleeping: () => breathe([0.95, 1, 0.95], 1100),
};

export const WAVE = rock([-16, 18, -16, 18, -16], 190);

export const BURST: Motion = {
  from: { scale: 0.3, rotate: '-20deg' },
  animate: { scale: 1, rotate: '0deg' },
  transition: { ...spring, damping: 8, stiffness: 110 },
};
