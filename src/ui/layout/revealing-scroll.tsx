import { createContext, use, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../core/numbers/numbers';
import { useTabIndex } from '../controls/reach';
import { scrollBodyProps } from './screen';
import { useStartAtTop } from './use-start-at-top';

/** Scrolls as little as leaves that much room around the view, in points. */
type Reveal = (view: View, room: { above: number; below: number }) => void;

const RevealContext = createContext<Reveal>(() => undefined);

export const useReveal = () => use(RevealContext);

interface RevealingScrollProps {
  /** Names what is shown. Each new page starts at the top. */
  page?: string;
  /** Which children stay at the top while the rest scrolls under them. */
  stickyHeaderIndices?: number[];
  children: ReactNode;
}

/** A screen's column of cards. Anything in it can ask to be scrolled into view. */
export function RevealingScroll({ page, stickyHeaderIndices, children }: RevealingScrollProps) {
  const tabIndex = useTabIndex();
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const { offset, onScroll } = useStartAtTop(page, () =>
    scroll.current?.scrollTo({ y: 0, animated: false }),
  );

  const reveal: Reveal = (view, { above, below }) =>
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      view.measureInWindow((_x, top, _width, height) => {
        const roomAbove = top - frameTop - above;
        const roomBelow = frameTop + frameHeight - (top + height) - below;

        scroll.current?.scrollTo({ y: offset.current + clamp(0, -roomBelow, roomAbove) });
      }),
    );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <RevealContext value={reveal}>
        <ScrollView
          {...scrollBodyProps}
          ref={scroll}
          tabIndex={tabIndex}
          scrollEventThrottle={16}
          onScroll={onScroll}
          stickyHeaderIndices={stickyHeaderIndices}
        >
          {children}
        </ScrollView>
      </RevealContext>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
