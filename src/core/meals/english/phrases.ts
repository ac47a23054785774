// An English sentence as the phrases that name or describe its foods.
import { NUMBERED_NAME } from '../../amounts/spelling/english';
import { respell, type Respelling } from '../../amounts/spelling/respelling';
import { splitAmount, type TypedAmount } from '../../amounts/typed-amount';
import { takeOffPart } from '../../amounts/words/part-words';
import { sizeOf } from '../../amounts/words/sizes';
import { paraphrases } from '../../search/meanings/rewordings';
import { foldWords } from '../../search/words/fold';
import { lazy } from '../../text/lazy';
import { isBase, isFilledDish, isFilling, isManner, isWeak } from './word-kinds';
import words from './words.json';

/** How a phrase follows the one before: as another food, after "and" or "with", or describing it. */
export type Link = 'new' | 'and' | 'with' | 'about';

export interface FoodPhrase {
  link: Link;
  /** Without the words that only tell the story. */
  text: string;
  amount: TypedAmount | null;
  /** Folded, without the amount. */
  words: string[];
  weakWords: string[];
  /** It follows "from", so it may name a shop. */
  isSource?: boolean;
}

const narrative = lazy(() => new Set(words.narrative.split(' ')));

const isNarrative = (word: string) => narrative().has(word);

const patterns = lazy(() => ({
  link: new RegExp(
    `((?:[;:!?\\n—–+]|\\.(?!\\d)|\\b(?:${words.alongside})\\b)|(?:(?<!\\d),|,(?!\\d)|&| and | but )| (?:${words.describing}) | (?:(?:topped|spread|drizzled|slathered|smothered|garnished|sprinkled|adorned|dressed|enhanced|combined|layered) )?with )`,
  ),
  numberedName: new RegExp(`^(?:${NUMBERED_NAME})`),
  describing: new RegExp(`^ (?:${words.describing}) $`),
}));

/** One spelling for what a sentence may put in several ways, and names that hold a joining word. */
const REWRITES: readonly Respelling[] = [
  [/['’"“”]/g, ''],
  [/\b(fl|oz|dr|mr|st|tbsp|tsp|lb)\./g, '$1'],
  [/[()]/g, ' '],
  [/\b(?:weigh|measur|total)(?:ing|ed)(?: in at)?\b/g, ','],
  [/ w\/ ?/g, ' with '],
  [
    /\b(half|hundred|sweet|salt|m|ben|cookies(?= ?\S+ ?cream)) ?(?:and|&) ?(?=half|\w+ty\b|sour|vinegar|ms?\b|jerry|cream)/g,
    '$1_and_',
  ],
  [/ and a half\b/g, '_and_a_half'],
  [/(?<=\b(?:\d|one|two|three)) and (?=a quarter|a third|\d\/\d)/g, '_and_'],
  [/\b(snack|fun|bite|king) size/g, '$1-size'],
  [/\bextra large/g, 'extra-large'],
  [/\bside of\b/g, 'serving of'],
  [/,? (?:with|and|plus) (?:had )?seconds\b/g, ' x2'],
  [/ (?:shared|split) with (?:a|my) (?:friend|wife|husband|partner|son|daughter)\b/g, ' 1/2'],
  [/\bsome\b/g, 'the'],
  [/\banother\b/g, 'a'],
  [/\b7 up\b/g, '7_up'],
  [/\bpb ?(?:&|and) ?j\b(?: sandwich)?/g, 'peanut butter and jelly sandwich'],
  [/\bgrilled cheese\b(?! sandwich)/g, '$& sandwich'],
  [/\bskim(?:med)? milk/g, 'fat free skim milk'],
  [/\b(?:[579]|12|five|seven|nine|twelve)[ -]grain\b/g, 'multigrain'],
  [/\b3[ -]in[ -]1(?= coffee)/g, 'instant pre-lightened pre-sweetened sugar'],
  [/\bdecaf\b/g, 'decaffeinated'],
  [/ at (?=[a-z]+(?: [a-z]+)?(?:$|[,.;]))/g, ' from '],
  [/\b100[ -]calorie pack/g, 'lowcalorie pack'],
  [/\b(?:opted|opting|went|reached|settled) for\b/g, ';'],
  // What was left out cannot be taken off, so only the word stays, to be asked about.
  [
    /\b(?:without|(?:with )?no) (?!(?:the )?(?:rice|soup|broth|added|[a-z]+ added))(?:the |any )?[a-z]+(?: or [a-z]+)?/g,
    'without',
  ],
  [/\b(?:my|of) energy\b(?! drink| bar)|\benergy (?=level|boost)|\bfor [a-z]{3,}ing\b/g, ''],
  [/\bfrankfurter(?: or hot dog)?/g, 'hot dog'],
  [/(?<=(?:coffee|tea) with (?:sugar and )?)(?=milk|cream\b)/g, '2 tbsp '],
  // Each of these is a sandwich, and no table has it by another name.
  [
    /(?<=egg|cheese|sausage|bacon|ham|dog|chicken)(?= on (?:[a-z]+ ){0,3}(?:bun|biscuit|muffin|bagel|croissant|roll))/g,
    ' sandwich',
  ],
  [
    /(?<=biscuit|english muffin|croissant|bagel)(?=(?: [a-z]+ed)? with (?:egg|sausage|bacon|ham))/g,
    ' sandwich',
  ],
  // What follows these is a remark, up to the next comma.
  [
    /\b(?:which|making (?:for|it)|perfect for|for (?:an?|the|added|extra|that)\b|to (?:add|keep|give|make))\b(?:(?! and an? | with | i )[^,.;\d])*/g,
    ';',
  ],
  // With no word for what was spread, it is the sandwich's own.
  [/(?<=, | and )(?:an? \w+ )?(?<!(?:chocolate|cheese|hazelnut) )spread(?=[,.]|$)/g, ''],
  // A verb that is not listed still shows by what follows it.
  [
    /\b(?:i|we) [a-z]+ed(?: open)?\b|\b(?!includ|contain|featur|weigh)[a-z]{3,}(?:ing|ed(?: open)?)(?= (?:an?|my|the|it) )/g,
    ';',
  ],
];

function linkOf(mark: string): Link {
  if (patterns().describing.test(mark)) return 'about';
  if (/^(?:,|&| and | but )$/.test(mark)) return 'and';
  return /^ (?:\w+ )?with $/.test(mark) ? 'with' : 'new';
}

/** Stands for any food, so that an amount alone can be read. */
const ANY_FOOD = 'zz';

function phraseOf(written: string, link: Link): FoodPhrase {
  const told = written
    .split(' ')
    .filter((word) => word === 'of' || (word !== '' && !isNarrative(word)));
  const text = told
    .join(' ')
    .replace(/^(?:(?:of|the) )+|(?: (?:of|an?|the|on|in))+$/g, '')
    .replaceAll('_', ' ');

  const isWeakWord = (word: string) => foldWords(word).every(isWeak) && !word.endsWith('-size');
  const needsAllWords = takeOffPart(text) !== null || patterns().numberedName.test(text);
  const plain = text
    .split(' ')
    .filter((word) => needsAllWords || !isWeakWord(word))
    .join(' ')
    .replace(/^(?:an? (?:of )?)+/, 'a ');
  const { words: name, amount } = splitAmount(
    splitAmount(plain).amount ? plain : `${plain} ${ANY_FOOD}`,
  );

  return {
    link,
    text,
    amount: amount && { ...amount, wording: text },
    words: foldWords(name).filter(
      (word) =>
        !/^(?:zz|an?|the|on|in|with|from)$/.test(word) &&
        !isWeak(word) &&
        !isNarrative(word) &&
        word !== 'mini',
    ),
    weakWords: foldWords(text).filter((word) => isWeak(word) || sizeOf(word) !== null),
  };
}

/** "A" alone may only be the start of a remark, as in "on a bun". */
export const isMeasured = ({ amount }: FoodPhrase) =>
  amount?.counts.some(
    ({ unit, quantity }) => unit !== 'vague' && (unit !== 'any' || quantity !== 1),
  ) ?? false;

const lastWord = ({ words: all }: FoodPhrase) => all.at(-1) ?? '';

/** "163 g of fried, coated fish" and "ham and cheese sandwich" are each one phrase. */
function runsOn(earlier: FoodPhrase, phrase: FoodPhrase): boolean {
  if (phrase.link !== 'new' && takeOffPart(`${earlier.text} ${phrase.text}`)?.rest === earlier.text)
    return true;
  if (phrase.link !== 'and' || phrase.amount?.counts.length) return false;
  if (earlier.words.every(isManner)) return earlier.amount !== null || earlier.link === 'new';

  const [first = ''] = phrase.words;
  const isListOfFillings =
    earlier.words.length <= 2 &&
    isFilling(lastWord(earlier)) &&
    !isBase(lastWord(earlier)) &&
    isFilling(first);
  return isListOfFillings && phrase.words.length > 1 && isFilledDish(lastWord(phrase));
}

/** The words as the tables have them: "pbj", "soda" and "aubergine" are spelt out. */
const reworded = (phrase: FoodPhrase): FoodPhrase => ({
  ...phrase,
  weakWords: [
    ...phrase.weakWords,
    ...foldWords(paraphrases(phrase.words)[0] ?? '').filter((word) => !phrase.words.includes(word)),
  ],
});

/** Whether a text has anything that could part two foods, or tell of a meal. */
export const isSentence = (text: string) =>
  patterns().link.test(text.toLowerCase()) || /^(?:i|we|had|ate|drank|just)\b/i.test(text);

/** How `next` is linked, once the words before it have turned out to name nothing. */
function linkPast(written: string, link: Link, markAfter: string, next: FoodPhrase): Link {
  // The "on" of "snacked on an apple" belongs to the verb.
  if (/^ (?:on|in) $/.test(markAfter) && /ed\b|ing\b/.test(written)) return 'new';

  const startsFood = link === 'new' && (next.link !== 'about' || next.amount !== null);
  return next.link === 'and' || startsFood ? link : next.link;
}

export function phrasesOf(sentence: string): FoodPhrase[] {
  // The words and the marks between them alternate.
  const pieces = REWRITES.reduce(respell, sentence.toLowerCase()).split(patterns().link);

  const phrases: FoodPhrase[] = [];
  for (let at = pieces.length - 1; at >= 0; at -= 2) {
    const [written = '', markAfter = ''] = pieces.slice(at);
    const markBefore = pieces[at - 1] ?? ';';
    const link = linkOf(markBefore);
    const phrase = { ...phraseOf(written, link), isSource: markBefore === ' from ' };
    const [next] = phrases;

    if (next && phrase.text !== '' && runsOn(phrase, next))
      phrases[0] = phraseOf(`${phrase.text} ${next.text}`, link);
    else if (phrase.words.length > 0 || isMeasured(phrase)) phrases.unshift(phrase);
    else if (next) next.link = linkPast(written, link, markAfter, next);
  }
  return phrases.map(reworded);
}
