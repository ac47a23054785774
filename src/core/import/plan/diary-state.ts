import type { ActivityChoices } from '../../exercise/activity';
import type { Entries } from '../../export/subjects';
import type { ColorGroup } from '../../groups/color-group';
import type { MemoIconName } from '../../memos/memo';
import type { Period } from '../../periods/period';
import type { SkipReason } from '../outcomes';
import type { Found } from '../rows/row';

/** The diary that a file is compared with. */
export interface DiaryState extends Entries {
  periods: readonly Period[];
  groups: readonly ColorGroup[];
  activities: ActivityChoices;
  /** For exercise before any weigh-in. */
  firstWeightKg: number;
}

export interface ImportWords {
  /** The icons by their names in every language, in lower case. */
  icons: ReadonlyMap<string, MemoIconName>;
  /** The label of a portion whose amount the file does not give. */
  onePortion: string;
}

export type OnSkip = (found: Found, reason: SkipReason, text: string) => void;
