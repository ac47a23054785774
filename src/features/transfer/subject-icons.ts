import type { Subject } from '../../domain/entries';
import type { IconName } from '../../ui/icon';

export const SUBJECT_ICONS: Record<Subject, IconName> = {
  food: 'food',
  exercise: 'exercise',
  body: 'weight',
  memos: 'memo',
};
