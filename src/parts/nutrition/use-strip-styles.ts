import { useIsTextLarge } from '../../ui/layout/large-text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** A tinted strip of that many nutrients, in even lines of up to four, or two when text is large. */
export function useStripStyles(count: number) {
  const { strip } = useStyles();
  const lines = Math.ceil(count / (useIsTextLarge() ? 2 : 4));

  return { strip, cell: { width: `${Math.floor(100 / Math.ceil(count / lines))}%` } as const };
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    rowGap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
