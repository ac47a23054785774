import type { DayStatus } from '../../domain/day';
import type { GraphColor } from '../../domain/graphs/graph';
import { SWATCHES, type Swatch } from '../../domain/swatches';
import type { Theme } from '../../ui/theme/themes';

const FAINT_ALPHA = '66';

const isSwatch = (name: string): name is Swatch => SWATCHES.some((swatch) => swatch === name);

/** What has no colour of its own is fainter than the grey that a period or a group can have. */
export function inkOf({ colors, swatches }: Theme, color?: GraphColor, status?: DayStatus): string {
  const statusColor = status === 'within' || status === 'over' ? status : undefined;
  const name = color === 'status' ? statusColor : color;

  if (!name) return swatches.grey + FAINT_ALPHA;
  return isSwatch(name) ? swatches[name] : colors[name];
}
