import { marketTerm, nameTerm, wordTerms, type Lookup } from '../../search/full-text';
import { nounOf, type Description } from './details';
import { isManner, isUnsaid } from './word-kinds';

const LIMIT = { name: 4, anywhere: 12, all: 40, some: 16 };

/** More words than this say little more about which food it is. */
const MAX_WORDS = 8;

/** Foods with all of the head's words, and those with its noun and any one other word. */
export function lookupsFor({ head, details }: Description): Lookup[] {
  const noun = nounOf(head);
  const nouns = head.words
    .filter((word) => word === noun || !(isManner(word) || isUnsaid(word)))
    .slice(-MAX_WORDS);
  const others = [...head.words, ...head.weakWords, ...details.flatMap(({ words }) => words)]
    .filter((word) => word !== noun && !isUnsaid(word))
    .slice(0, MAX_WORDS);

  const inUs = (words: readonly string[], limit = LIMIT.some): Lookup => ({
    anyOf: [[...words.flatMap(wordTerms), marketTerm('us')]],
    limit,
  });
  const groups = [
    ...others.flatMap((word) => [
      [noun, word],
      [...nouns, word],
    ]),
    ...(nouns.length > 1
      ? [[noun], ...nouns.map((left) => nouns.filter((word) => word !== left))]
      : []),
    [noun, ...others],
  ].map((group) => [...new Set(group)].sort().join(' '));
  const whole = [...nouns].sort().join(' ');

  return [
    ...[...new Set([head.words.join(''), nouns.slice(-2).join(''), noun])].map((name) => ({
      anyOf: [[nameTerm(name)]],
      limit: LIMIT.name,
    })),
    { anyOf: [head.words.slice(-MAX_WORDS).flatMap(wordTerms)], limit: LIMIT.anywhere },
    ...details
      .slice(0, 1)
      .filter(({ words }) => words.length > 0)
      .map((detail) => ({ anyOf: [[noun, nounOf(detail)].flatMap(wordTerms)], limit: LIMIT.name })),
    inUs(nouns, LIMIT.all),
    ...[...new Set(groups)]
      .filter((group) => group !== whole)
      .map((group) => inUs(group.split(' '))),
  ];
}
