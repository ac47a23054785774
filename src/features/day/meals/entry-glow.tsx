import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useUpdateUnseenEntryIds } from '../../../queries/food/food-entries';
import { useReveal } from '../../../ui/layout/revealing-scroll';
import { makeStyles } from '../../../ui/theme/theme-context';
import { radius, space } from '../../../ui/theme/tokens';

/** Lets the screen come back and the cards below the fold be drawn, before anything is measured. */
const SETTLE_MS = 250;
const GLOW_MS = 2200;

/** Space to scroll into view around the entry: its heading above, and room for the toast below. */
const ROOM = { above: 72, below: 144 };

/** Highlights an entry that was just saved: once its day is shown, scrolls to it and fades out. */
export function EntryGlow({ entryId }: { entryId: number }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const reveal = useReveal();
  const updateUnseen = useUpdateUnseenEntryIds();
  const view = useRef<View>(null);
  const wasShown = useRef(false);

  const show = useEffectEvent(() => {
    wasShown.current = true;
    if (view.current) reveal(view.current, ROOM);
  });
  const end = useEffectEvent(() => updateUnseen((ids) => ids.filter((id) => id !== entryId)));

  useEffect(() => {
    if (!isFocused) return;

    const timers = [setTimeout(show, SETTLE_MS), setTimeout(end, GLOW_MS)];

    return () => {
      timers.forEach(clearTimeout);
      // Otherwise the next visit to its day, however much later, would jump to it again.
      if (wasShown.current) end();
    };
  }, [isFocused]);

  return <View ref={view} style={styles.glow} />;
}

const useStyles = makeStyles(({ colors }) => ({
  glow: {
    position: 'absolute',
    top: 1,
    bottom: 1,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.accentSoft,
  },
}));
