import type { ExportWords } from '../core/export/csv';
import { formatTime } from './format';
import { measureName } from './measure-text';
import { periodName } from './names';
import type { Messages } from './translations';

export const exportWords = (t: Messages): ExportWords => ({
  ...t.transfer.csv,
  nutrientName: (key) => t.nutrients[key].full,
  measureName: (measure) => measureName(measure, t),
  iconNames: t.memo.iconNames,
  periodName: (period) => periodName(period, t),
  time: formatTime,
});
