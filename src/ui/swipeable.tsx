import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Direction } from './pager';
import { spring } from './theme/tokens';

/** How far a finger moves before it counts as a swipe or a scroll, in points. */
const SLOP = 14;
/** How far a swipe must carry, counting where its speed would take it in `COAST_SECONDS`. */
const TURN_DISTANCE = 60;
const COAST_SECONDS = 0.1;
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

  const pan = Gesture.Pan()
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX * FOLLOW))
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const carry = translationX + velocityX * COAST_SECONDS;

      if (isComplete && Math.abs(carry) > TURN_DISTANCE) {
        // The new page settles in from the other side.
        offset.set(-offset.get());
        scheduleOnRN(onSwipe, carry < 0 ? 1 : -1);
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
