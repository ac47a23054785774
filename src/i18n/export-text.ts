import type { ExportWords } from '../core/export/csv';
import { NUTRIENTS } from '../core/nutrients/nutrients';
import { formatTime } from './format';
import { periodName } from './names';
import type { Messages } from './translations';

export const exportWords = (t: Messages): ExportWords => ({
  headings: t.transfer.headings,
  nutrientHeadings: (key) =>
    t.transfer.nutrientHeadings(t.nutrients[key].full, NUTRIENTS[key].unit),
  units: t.transfer.units,
  iconNames: t.memo.iconNames,
  periodName: (period) => periodName(period, t),
  time: formatTime,
});
