import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { spring } from '../theme/tokens';
import type { Direction } from './pager';
import { sidewaysPan, turnOf } from './swipe';

/** The page follows the finger loosely, to show that it will turn. */
const FOLLOW = 0.35;

interface SwipeableProps {
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
}

/** Turns a page with a sideways swipe, and leaves vertical drags to the scroll view around it. */
export function Swipeable({ onSwipe, children }: SwipeableProps) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = sidewaysPan()
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX * FOLLOW);
    })
    .onEnd((swipe, isComplete) => {
      'worklet';
      const turn = isComplete && turnOf(swipe);

      if (turn) {
        // The new page settles in from the other side.
        offset.set(-offset.get());
        scheduleOnRN(onSwipe, turn);
      }
      offset.set(withSpring(0, spring));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[styles.page, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });
