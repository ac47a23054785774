import type { ActivityChoices } from '../../activity';
import type { ColorGroup } from '../../color-group';
import type { Entries } from '../../entries';
import type { MemoIconName } from '../../memo';
import type { Period } from '../../period';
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
