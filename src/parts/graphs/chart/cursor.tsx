import { View } from 'react-native';
import { leadValue, type GraphRow, type Series } from '../../../core/graphs/graph';
import { clamp } from '../../../core/numbers/numbers';
import { NO_FIGURE } from '../../../i18n/format';
import { Text } from '../../../ui/text/text';
import { makeStyles } from '../../../ui/theme/theme-context';
import { radius } from '../../../ui/theme/tokens';
import { numberText } from '../graph-text';
import { INSETS } from './plot-option';

const BUBBLE_WIDTH = 52;

interface CursorProps {
  row: GraphRow;
  series: Series;
  x: number;
  rowWidth: number;
}

/** Points at a row of the chart, with its value where a finger does not cover it. */
export function Cursor({ row, series, x, rowWidth }: CursorProps) {
  const styles = useStyles();
  const value = leadValue(row);
  const width = clamp(rowWidth, 2, 38);

  return (
    <>
      <View style={[styles.band, { width, left: x - width / 2 }]} />
      <View style={[styles.bubble, { left: Math.max(0, x - BUBBLE_WIDTH / 2) }]}>
        <Text bold centered variant="caption" color="onInverse" maxFontSizeMultiplier={1.2}>
          {value === null ? NO_FIGURE : numberText(series, value)}
        </Text>
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  band: { position: 'absolute', top: 10, bottom: INSETS.bottom, backgroundColor: colors.well },
  bubble: {
    position: 'absolute',
    width: BUBBLE_WIDTH,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.inverse,
  },
}));
