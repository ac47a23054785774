import { isTelling } from '../words/fold';

/** Folding drops the ッ of スパゲッティ, but only once the ティ has been typed. */
const PENDING_DOUBLE = /(?<=[ゲげ])[ッっ](?=[テて]?$)/;
const FILLERS = /(?<=\S )(and|n|with|w\/?|of|in|on|from|the) (?=\S)/gi;

/** How a food was cut, served or come by. Few names say so, and those few are seldom what is meant. */
const ASIDES = new RegExp(
  [
    '^(an?|some|my|strips?(?: of)?) ',
    '\\b(big |small |large )?(slice|piece|cup|glass|bowl|plate|can|bottle|bag|pint|shot|scoop|handful|side)s? of ',
    '\\b(homemade|leftover|fresh|frozen|organic|plain|bottled|footlong) ',
    ' (slices?|footlong)$',
    '^(手作り|手づくり|自家製|市販|冷凍|(?:家|うち)(?=の)|コンビニ|スーパー(?=[の ])|残り物?|昨日)の?',
    '^(ミニ|プチ|ひとくち|一口|厚切り|薄切り|カット|プレーン|特製|国産|ボイルド?)(?=[^ッっー].)',
    ' (グラス|コップ|ジョッキ|茶碗|小鉢)$',
  ].join('|'),
  'gi',
);

const withoutHonorific = (text: string) =>
  text.startsWith('お') && isTelling(text.slice(1)) ? text.slice(1) : text;

export const withoutAsides = (text: string) => text.replace(ASIDES, '');

/** A query without each kind of thing that names mostly leave out. */
export const plainerForms = (text: string) => [
  withoutHonorific(text),
  text.replace(FILLERS, ''),
  text.replace(PENDING_DOUBLE, ''),
];
