import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers';
import { createRequiredContext } from '../../state/required-context';
import { scrollBodyProps } from '../../ui/screen';

/** Keeps what is revealed clear of the toast, and shows the heading above it. */
const MARGIN = 72;

export const [RevealContext, useReveal] = createRequiredContext<(view: View) => void>('DayScroll');

/** The day's column of cards. Anything in it can ask to be scrolled into view. */
export function DayScroll({ children }: { children: ReactNode }) {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  const reveal = (view: View) =>
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_x, top, _width, height) => {
        const roomAbove = top - frameTop - MARGIN;
        const roomBelow = frameTop + frameHeight - (top + height) - 2 * MARGIN;

        scroll.current?.scrollTo({ y: offset.current + clamp(0, -roomBelow, roomAbove) });
      }),
    );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ScrollView
        {...scrollBodyProps}
        ref={scroll}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
