import type { Localized } from '../../../src/core/text/language';
import { bareWeight, ONE_SERVING, type CataloguePortion } from '../../catalogue-food';
import { nameKey } from '../../names/name-key';
import { rewrite, type Rewrites } from '../../names/rewrite';
import { inItsLanguage } from '../../names/tidy-text';
import { countLabel } from '../../packs/wording/counters';
import type { MenuRow } from './read-sheet';

const ONE_ORDER = { ja: '1品', en: '1 serving' };

const SIZES: readonly Localized[] = [
  { ja: 'ミニ', en: 'Mini' },
  { ja: 'ハーフ', en: 'Half' },
  { ja: 'スモール', en: 'Small' },
  { ja: 'レギュラー', en: 'Regular' },
  { ja: 'ミディアム', en: 'Medium' },
  { ja: 'ラージ', en: 'Large' },
  { ja: 'メガ', en: 'Mega' },
  { ja: 'ジャンボ', en: 'Jumbo' },
  { ja: 'シングル', en: 'Single' },
  { ja: 'ダブル', en: 'Double' },
  { ja: 'ショート', en: 'Short' },
  { ja: 'トール', en: 'Tall' },
  { ja: 'グランデ', en: 'Grande' },
  { ja: 'ベンティ', en: 'Venti' },
  { ja: '小', en: 'Small' },
  { ja: '並', en: 'Regular' },
  { ja: '中', en: 'Medium' },
  { ja: '大', en: 'Large' },
  { ja: '小盛', en: 'Small' },
  { ja: '並盛', en: 'Regular' },
  { ja: '普通盛', en: 'Regular' },
  { ja: '中盛', en: 'Medium' },
  { ja: '大盛', en: 'Large' },
  { ja: '特盛', en: 'Extra large' },
  { ja: '単品', en: 'On its own' },
  { ja: '1皿', en: '1 plate' },
  { ja: 'ごはんミニ盛', en: 'Mini rice' },
  { ja: 'ごはん並盛', en: 'Regular rice' },
  { ja: 'ごはん普通盛', en: 'Regular rice' },
  { ja: 'ごはん中盛', en: 'Medium rice' },
  { ja: 'ごはん大盛', en: 'Large rice' },
  { ja: 'ごはん少なめ', en: 'Less rice' },
  { ja: '麺少なめ', en: 'Fewer noodles' },
];

const SPELLINGS: Rewrites = [
  // Excel takes 1/2 for a date.
  [/^(\d)月(\d)日$/, '$1/$2'],
  [/^可食部|(あた|当た?)り$|(?<=盛)り$/g, ''],
  [/^T$/, 'Tall'],
  [/^G$/, 'Grande'],
  [/^R$/, 'Regular'],
  [/^([SML])サイズ$/, '$1'],
  [/^1 amount per/, 'Per'],
  [/^1 serv$/, '1 serving'],
  [/\b(\d) 0(?=\.\d)/, '$1'],
  [/\b0\.5 (?!g\b)/, '1/2 '],
  [/(?<=\d) ?(ml|cc)\b/gi, ' ml'],
];

/** ライス普通(300g) and 肉150g weigh only a part of the dish, so they do not match. */
const WHOLE_WEIGHT =
  /^(?:約?|(?<label>[ -~]*[!-~]|.+サイズ|\d+(?:[個本枚袋食]|パック)) ?\()(?<grams>\d+(?:\.\d+)?) ?g\)?$/;

function labelOf(size: string): Partial<Localized> {
  const [, count] = /^(\d+)(?:個|コ|本|枚|貫|ピース)(?:入り?)?$/.exec(size) ?? [];
  if (count) return { ja: size, en: count === '1' ? '1 piece' : `${count} pieces` };

  const [, packs, counter] = /^(\d+)(袋|食|パック)$/.exec(size) ?? [];
  if (packs && counter) return countLabel(packs, counter);

  return SIZES.find(({ ja, en }) => size === ja || size === en) ?? inItsLanguage(size);
}

const STANDARD_SIZE = /^(1(皿|個|袋|食|パック)( ?\(.*\))?|(ごはん)?(並盛?|普通盛)|白米|ご飯)$/;

/** Alike for all the wordings of one size. */
export const sizeKeyOf = ({ size }: MenuRow) =>
  nameKey(rewrite(size, SPELLINGS).replace(STANDARD_SIZE, ''));

export function portionOf({ size, serving, kind }: MenuRow, isOnlySize: boolean): CataloguePortion {
  const text = rewrite(size, SPELLINGS);
  // A shop's table seldom says whether its figures are for the pack or for a piece.
  const unsized = kind === 'chain' ? ONE_ORDER : ONE_SERVING;
  const weight = WHOLE_WEIGHT.exec(text)?.groups;
  const grams = Number(weight?.grams);

  if (!grams) return { ...serving, label: text === '' ? unsized : labelOf(text), grams: null };
  if (weight?.label) return { ...serving, label: labelOf(weight.label), grams };

  // A burger of 150 g is ordered by the piece, unlike a sauce whose figures are for each 10 g.
  const isWholeOrder = isOnlySize && kind === 'chain' && size.endsWith('g');
  return { ...serving, label: isWholeOrder ? ONE_ORDER : bareWeight(grams), grams };
}
