import { useDeferredValue, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { OutOfReachContext } from '../controls/reach';
import { spring } from '../theme/tokens';
import { sidewaysPan, turnOf } from './swipe';

/** Pages take turns in these, so a new neighbour updates the views of the one that it replaces. */
const SLOTS = [0, 1, 2];

interface SlotProps extends Record<'front' | 'drag' | 'width', SharedValue<number>> {
  page: number;
  isInView: boolean;
  children: ReactNode;
}

function Slot({ page, isInView, front, drag, width, children }: SlotProps) {
  const isOutOfReach = useDeferredValue(!isInView);

  // It changes in the same frame as `front`, whereas a style would take the prop a frame later.
  const place = useSharedValue(page);
  useLayoutEffect(() => place.set(page), [place, page]);

  const placed = useAnimatedStyle(() => {
    const translateX = (place.get() - front.get()) * width.get() + drag.get();

    // A page that is wholly off the screen need not be painted.
    return { transform: [{ translateX }], opacity: Math.abs(translateX) < width.get() ? 1 : 0 };
  });

  return (
    <Animated.View aria-hidden={!isInView} style={[StyleSheet.absoluteFill, placed]}>
      <OutOfReachContext value={isOutOfReach}>{children}</OutOfReachContext>
    </Animated.View>
  );
}

interface CarouselProps {
  /** From 0 to `pageCount - 1`. */
  page: number;
  pageCount: number;
  onTurn: (page: number) => void;
  renderPage: (page: number, isInView: boolean) => ReactNode;
}

/**
 * Pages that a swipe turns. Both neighbours are drawn ahead, so turning only moves them.
 * It is the app's own because a paging list does not follow a mouse in a browser, and
 * react-native-reanimated-carousel draws the page of a far jump only after it has moved there.
 */
export function Carousel({ page, pageCount, onTurn, renderPage }: CarouselProps) {
  const width = useSharedValue(useWindowDimensions().width);
  const drag = useSharedValue(0);
  const front = useSharedValue(page);

  // A swipe has moved the pages itself, and the next may have moved them on again by now.
  const swipedTo = useRef<number>(null);
  const reportSwipe = useLatestCallback((next: number) => {
    swipedTo.current = next;
    onTurn(next);
  });
  useLayoutEffect(() => {
    if (swipedTo.current !== page) front.set(page);
    swipedTo.current = null;
  }, [front, page]);

  const settled = useDeferredValue<number | null>(page, null);
  const near = settled === null ? [] : [settled - 1, settled, settled + 1];
  const drawn = [page, ...near.filter((each) => each >= 0 && each < pageCount)];

  const pan = sidewaysPan()
    .onChange(({ changeX }) => {
      'worklet';
      drag.set(drag.get() + changeX);
    })
    .onEnd((swipe, isComplete) => {
      'worklet';
      const turn = isComplete ? (turnOf(swipe) ?? 0) : 0;
      const next = front.get() + turn;

      if (turn !== 0 && next >= 0 && next < pageCount) {
        front.set(next);
        drag.set(drag.get() + turn * width.get());
        scheduleOnRN(reportSwipe, next);
      }
      drag.set(withSpring(0, { ...spring, overshootClamping: true }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && width.set(layout.width)}
        style={styles.frame}
      >
        {SLOTS.map((slot) => {
          const held = drawn.find((each) => each % SLOTS.length === slot);

          return (
            held !== undefined && (
              <Slot key={slot} page={held} isInView={held === page} {...{ front, drag, width }}>
                {renderPage(held, held === page)}
              </Slot>
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
