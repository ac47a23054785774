import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { spring } from '../../ui/theme/tokens';

interface ZoomableProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Magnifies what is between two pinching fingers, until they let go. */
export function Zoomable({ width, height, children }: ZoomableProps) {
  const scale = useSharedValue(1);
  const fromCentre = useSharedValue({ x: 0, y: 0 });

  const magnified = useAnimatedStyle(() => ({
    transform: [
      { translateX: fromCentre.get().x * (1 - scale.get()) },
      { translateY: fromCentre.get().y * (1 - scale.get()) },
      { scale: scale.get() },
    ],
  }));

  const pinch = Gesture.Pinch()
    .onStart(({ focalX, focalY }) =>
      fromCentre.set({ x: focalX - width / 2, y: focalY - height / 2 }),
    )
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onEnd(() => scale.set(withSpring(1, spring)));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-x">
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, magnified]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
