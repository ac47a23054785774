import { SWATCHES, type Swatch } from '../../core/appearance/swatches';
import type { DayStatus } from '../../core/days/day';
import { STATUS_COLORS, type GraphColor } from '../../core/graphs/graph';
import type { Theme } from '../../ui/theme/themes';

const FAINT_ALPHA = '66';

const isSwatch = (name: string): name is Swatch => SWATCHES.some((swatch) => swatch === name);

/** A series with no colour is a faint grey, unlike the grey that a period or a group can be given. */
export function inkOf({ colors, swatches }: Theme, color?: GraphColor, status?: DayStatus): string {
  const name = color === 'status' ? status && STATUS_COLORS[status] : color;

  if (!name) return swatches.grey + FAINT_ALPHA;
  return isSwatch(name) ? swatches[name] : colors[name];
}
