import type { Subject } from '../../core/export/subjects';
import type { IconName } from '../../ui/icons/icon';

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  food: 'food',
  exercise: 'exercise',
  body: 'weight',
  memos: 'memo',
};
