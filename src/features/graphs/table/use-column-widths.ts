import { useWindowDimensions } from 'react-native';
import type { Series } from '../../../core/graphs/graph';

const LABEL_WIDTH = 44;
const FIGURE_WIDTH = 55;

/** The least that each column needs at the user's text size. Spare room is shared out. */
export function useColumnWidths(series: readonly Series[]) {
  const { fontScale } = useWindowDimensions();
  const growing = (width: number, flexGrow: number) => ({ width: width * fontScale, flexGrow });

  return {
    label: growing(LABEL_WIDTH, 3),
    figure: growing(FIGURE_WIDTH, 1),
    table: growing(LABEL_WIDTH + FIGURE_WIDTH * series.length, 1),
  };
}
