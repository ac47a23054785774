import { doubted } from './match';
import type { Match } from './meal';

/** What search makes of one food's words. */
export interface Finding {
  matches: Match[];
  /** How the first answers the words: as its whole name, as the end of it, in full, or only nearly. */
  answers: 'name' | 'kind' | 'all' | 'nearly' | 'hardly';
  /** Its brand, if the words named that. */
  namedBrand: string | null;
  /** The words name a shop, and none of its items. */
  isShopAlone?: boolean;
  /** It is some brand's item or a stand-in, and nothing says that the user meant that. */
  isUnasked?: boolean;
  /** It is a maker's product, and on no shop's menu. */
  isPacket?: boolean;
  /** Where it answers only nearly, the folded letters that its name lacks. */
  leftOver?: string;
  /** The user's habits picked it. */
  isHabit?: boolean;
}

export const isAnswered = ({ answers }: Pick<Finding, 'answers'>) =>
  answers !== 'nearly' && answers !== 'hardly';

/** No other reading of the words need be tried. */
export const isSettled = (finding: Finding) => isAnswered(finding) && !finding.isUnasked;

export const inDoubt = (finding: Finding): Finding => ({
  ...finding,
  matches: finding.matches.map(doubted),
});
