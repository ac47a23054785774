import { use, useRef } from 'react';
import { View } from 'react-native';
import { reviewGoal } from '../../core/goals/goal-review';
import type { DateKey } from '../../core/time/dates';
import { useDieter } from '../../queries/setup';
import { OutOfReachContext } from '../../ui/controls/reach';
import { useReveal } from '../../ui/layout/revealing-scroll';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** Marks today's cell and scrolls to it, unless a question about the goal waits above the month. */
export function TodayRing({ today }: { today: DateKey }) {
  const styles = useStyles();
  const reveal = useReveal();
  const review = reviewGoal(useDieter(), today);
  const isAside = use(OutOfReachContext);
  const ring = useRef<View>(null);

  function show() {
    if (ring.current && !review && !isAside)
      reveal(ring.current, { above: space.sm, below: space.sm });
  }

  // Mounted anew each time that its month returns, so that `onLayout` scrolls to it again.
  return <View key={String(isAside)} ref={ring} onLayout={show} style={styles.ring} />;
}

const useStyles = makeStyles(({ colors }) => ({
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.accent,
    borderRadius: radius.cell,
  },
}));
