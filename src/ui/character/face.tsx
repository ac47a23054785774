import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

export type Mood = 'happy' | 'cheering' | 'calm' | 'curious' | 'worried' | 'sleeping';

/** Characters keep their own colours in every theme. */
export const INK = '#4A3538';

function OpenEyes({ glance = 0 }: { glance?: number }) {
  return [44, 76].map((x) => (
    <G key={x} stroke="none">
      <Ellipse cx={x + glance} cy={61} rx={4.3} ry={5} fill={INK} />
      <Circle cx={x + glance + 1.4} cy={59} r={1.6} fill="#FFFFFF" />
    </G>
  ));
}

const EXPRESSIONS: Record<Mood, ReactElement> = {
  happy: (
    <>
      <OpenEyes />
      <Path d="M53.5 67.5q3.2 4.6 6.5 0q3.2 4.6 6.5 0" />
    </>
  ),
  cheering: (
    <>
      <Path d="M39 63q5-8 10 0M71 63q5-8 10 0" strokeWidth={3} />
      <Path d="M53.5 66h13q0 10-6.5 10t-6.5-10z" fill="#F2788F" />
    </>
  ),
  calm: (
    <>
      <Path d="M39 60q5 6 10 0M71 60q5 6 10 0" strokeWidth={3} />
      <Path d="M56 69q4 3.5 8 0" />
    </>
  ),
  sleeping: <Path d="M39 60q5 6 10 0M71 60q5 6 10 0M58 70h4" strokeWidth={3} />,
  curious: (
    <>
      <OpenEyes glance={1.5} />
      <Ellipse cx={61} cy={70.5} rx={2.8} ry={3.4} fill="#F2788F" strokeWidth={2} />
    </>
  ),
  worried: (
    <>
      <OpenEyes />
      <Path d="M39 53l8-3M81 53l-8-3M54 72q3-4 6-1.5t6-1.5" />
    </>
  ),
};

/** A face on the 120 × 120 canvas that characters are drawn on. */
export function Face({ mood }: { mood: Mood }) {
  return (
    <>
      <Ellipse cx={33.5} cy={70.5} rx={6.8} ry={4.4} fill="#FFBFCB" />
      <Ellipse cx={86.5} cy={70.5} rx={6.8} ry={4.4} fill="#FFBFCB" />
      <G fill="none" stroke={INK} strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        {EXPRESSIONS[mood]}
      </G>
    </>
  );
}
