import { View } from 'react-native';
import { datesOf, type GraphRow } from '../../../core/graphs/graph';
import { isWithin, type DateRange } from '../../../core/time/dates';
import { makeStyles } from '../../../ui/theme/theme-context';
import { INSETS } from './plot-option';

interface ShadingProps {
  shaded: readonly DateRange[];
  rows: readonly GraphRow[];
  rowWidth: number;
}

/** A band behind the rows of each of these runs of days. */
export function Shading({ shaded, rows, rowWidth }: ShadingProps) {
  const styles = useStyles();
  const dates = rows.map((row) => datesOf(row)?.to ?? '');

  return shaded.map((range) => {
    const isIn = dates.map((date) => isWithin(date, range));
    const [first, last] = [isIn.indexOf(true), isIn.lastIndexOf(true)];
    const place = { left: INSETS.left + first * rowWidth, width: (last - first + 1) * rowWidth };

    return first >= 0 && <View key={range.from} style={[styles.band, place]} />;
  });
}

const useStyles = makeStyles(({ colors }) => ({
  band: {
    position: 'absolute',
    top: INSETS.top,
    bottom: INSETS.bottom,
    backgroundColor: colors.cycleSoft,
  },
}));
