import type { CsvFile } from '../../core/export/subjects';
import type { IconName } from '../../ui/icons/icon';

export const SUBJECT_ICONS: Record<CsvFile, IconName> = {
  totals: 'calendar',
  food: 'food',
  exercise: 'exercise',
  body: 'weight',
  measures: 'measure',
  cycles: 'cycle',
  memos: 'memo',
};
