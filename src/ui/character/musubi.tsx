import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { Face, INK, type Mood } from './face';

const RICE = '#FFFFFF';
const BODY =
  'M60 15c11 0 17 8 25 20c8 12 21 31 21 46c0 17-16 23-46 23s-46-6-46-23c0-15 13-34 21-46c8-12 14-20 25-20z';

const LEFT_ARM = { down: 'M18 72q-11 5-11 12t11 2', up: 'M24 58q-9-12-15-8t9 20' };
const RIGHT_ARM = { down: 'M102 72q11 5 11 12t-11 2', up: 'M96 58q9-12 15-8t-9 20' };

const ARMS: Record<Mood, string> = {
  happy: LEFT_ARM.down + RIGHT_ARM.up,
  cheering: LEFT_ARM.up + RIGHT_ARM.up,
  calm: LEFT_ARM.down + RIGHT_ARM.down,
  sleeping: LEFT_ARM.down + RIGHT_ARM.down,
  curious: LEFT_ARM.down + RIGHT_ARM.down,
  worried: LEFT_ARM.down + RIGHT_ARM.down,
};

const EXTRAS: Partial<Record<Mood, ReactElement>> = {
  cheering: (
    <Path
      d="M19 17q1 8 9 9q-8 1-9 9q-1-8-9-9q8-1 9-9zM105 24q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z"
      fill="#F7C548"
    />
  ),
  curious: (
    <Path
      d="M13 24q1-7 8-6t4 9q-5 3-4 7M21.5 41v.1"
      fill="none"
      stroke="#7D86E0"
      strokeWidth={3.6}
      strokeLinecap="round"
    />
  ),
  worried: <Path d="M21 29q-7 9-5 13t7 3t-2-16z" fill="#8CCBF5" />,
};

const PETALS = [
  [79, 17.5],
  [85.7, 23.7],
  [81.9, 32],
  [72.8, 31],
  [71, 22],
] as const;

/** Musubi, a rice ball with a plum blossom. */
export function Musubi({ mood, size }: { mood: Mood; size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <Ellipse cx={60} cy={111} rx={36} ry={4.5} fill="#000000" opacity={0.08} />

      <G fill={RICE} stroke={INK} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d={`${ARMS[mood]}M35 100q-2 10 6 10t7-8M85 100q2 10-6 10t-7-8`} />
        <Path d={BODY} stroke="none" />
        <Path d="M15 84q8 13 45 13t45-13q-1 20-45 20t-45-20z" fill="#F8E9E4" stroke="none" />
        <Path d="M42 103v-16q0-5 5-5h26q5 0 5 5v16q-18 2-36 0z" fill="#3E5A4C" stroke="none" />
        <Path d="M48 88v7" stroke="#648472" strokeWidth={2.4} />
        <Path d="M52 29l3-2M45 41l2-3M59 38l3 1" stroke="#EBD9D3" strokeWidth={2.6} />
        <Path d={BODY} fill="none" />
      </G>

      {PETALS.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={5.4} fill="#EE6C8F" />
      ))}
      <Circle cx={78.1} cy={25.2} r={3.8} fill="#FFE08A" />

      <Face mood={mood} />
      {EXTRAS[mood]}
    </Svg>
  );
}
