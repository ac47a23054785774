import { MotiView } from 'moti';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { DEFAULT_CHARACTER, type CharacterName } from '../../core/appearance/appearance';
import { useIsFirstFrame } from '../layout/after-first-frame';
import { CONFETTI } from './art/flourishes';
import type { Mood } from './art/moods';
import { pose } from './art/pose';
import { CANVAS, type Shape } from './art/shapes';
import { BODY_MOTIONS, BURST, WAVE, type Motion } from './motions';

/** One layer of a character. It fills its parent. */
function Drawing({ shapes }: { shapes: readonly Shape[] }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS} ${CANVAS}`}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={StyleSheet.absoluteFill}
    >
      {shapes.map((shape, index) => (
        <Path key={index} {...shape} />
      ))}
    </Svg>
  );
}

export const CharacterContext = createContext(DEFAULT_CHARACTER);

interface MovingProps {
  motion: Motion;
  pivot: string;
  children: ReactNode;
}

function Moving({ motion, pivot, children }: MovingProps) {
  const isStill = useReducedMotion();
  if (isStill) return children;

  return (
    <MotiView {...motion} style={[StyleSheet.absoluteFill, { transformOrigin: pivot }]}>
      {children}
    </MotiView>
  );
}

/** React Native reads only whole numbers in a transform's origin. */
const percentOfCanvas = (length: number) => `${Math.round((length / CANVAS) * 100)}%`;

interface CharacterProps {
  /** Defaults to the character that the user chose. */
  name?: CharacterName;
  mood: Mood;
  size: number;
}

/** The diary's companion. It acts out its mood when it appears, and whenever that changes. */
export function Character({ name, mood, size }: CharacterProps) {
  const chosen = use(CharacterContext);
  const shown = name ?? chosen;
  const { layers, shoulder } = pose(shown, mood);
  const [back, arm, front] = layers;

  return (
    <View key={`${shown} ${mood}`} aria-hidden style={{ width: size, height: size }}>
      {mood === 'celebrating' && (
        <Moving motion={BURST} pivot="center">
          <Drawing shapes={CONFETTI} />
        </Moving>
      )}

      <Moving motion={BODY_MOTIONS[mood](size)} pivot="bottom">
        {mood === 'greeting' ? (
          <>
            <Drawing shapes={back} />
            <Moving motion={WAVE} pivot={[shoulder.x, shoulder.y].map(percentOfCanvas).join(' ')}>
              <Drawing shapes={arm} />
            </Moving>
            <Drawing shapes={front} />
          </>
        ) : (
          <Drawing shapes={layers.flat()} />
        )}
      </Moving>
    </View>
  );
}

/** For a screen that is opened many times a day. It does not act, and the screen does not wait for it. */
export function StillCharacter({ mood, size }: Omit<CharacterProps, 'name'>) {
  const { layers } = pose(use(CharacterContext), mood);
  const isFirstFrame = useIsFirstFrame();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      {!isFirstFrame && <Drawing shapes={layers.flat()} />}
    </View>
  );
}
