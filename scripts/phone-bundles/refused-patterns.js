// The regular expressions that work on V8, where the tests run, and not on Hermes. ESLint refuses
// them in the app's source, and check-phone-bundles.ts in all that a phone's bundle holds.
const { RegExpParser, visitRegExpAST } = require('@eslint-community/regexpp');

const isLoop = (node) => node.type === 'Quantifier' && node.max > 1;
const isInLoop = ({ parent }) => parent !== null && (isLoop(parent) || isInLoop(parent));

function canBeEmpty(node) {
  if (node.type === 'Assertion' || node.type === 'Backreference') return true;
  if (node.type === 'Quantifier') return node.min === 0 || canBeEmpty(node.element);
  return node.alternatives?.some(({ elements }) => elements.every(canBeEmpty)) ?? false;
}

function parse(text) {
  try {
    return new RegExpParser().parsePattern(text, 0, text.length, {
      unicode: /\\[pu]\{/.test(text),
    });
  } catch {
    // Most strings are no pattern.
    return null;
  }
}

function repeatedGroups(text) {
  const pattern = /\)[*+{]/.test(text) && parse(text);
  const quantifiers = [];

  if (pattern) visitRegExpAST(pattern, { onQuantifierEnter: (node) => quantifiers.push(node) });
  return quantifiers.filter((node) => isLoop(node) && node.element.type.endsWith('Group'));
}

const REFUSALS = [
  {
    applies: (text) => /\\P(\{|$)/.test(text),
    reason: 'Hermes gets \\P{…} wrong inside a class and with the i flag. Write [^\\p{…}].',
  },
  {
    applies: (text) => /\\p\{(scx|Script_Extensions)=/.test(text),
    reason: 'Hermes lacks some script extensions, and has others from an older Unicode. Use sc=.',
  },
  {
    applies: (text) => /\(\?<[^=!>]+>/.test(text),
    reason: "Hermes's matchAll loses named groups. Take groups by their place.",
  },
  {
    applies: (text) => repeatedGroups(text).some(isInLoop),
    reason: 'Hermes misses matches, or hangs, where a repeated group is inside another.',
  },
  {
    applies: (text) =>
      repeatedGroups(text).some(({ greedy, element }) => !greedy && canBeEmpty(element)),
    reason: 'Hermes throws or hangs where a lazily repeated group can be empty.',
  },
  { applies: (text) => /\(\?[ims-]+:/.test(text), reason: 'Hermes has no modifiers like (?i:…).' },
  { applies: (_, flags) => flags.includes('v'), reason: 'Hermes has no v flag.' },
];

/**
 * Why a pattern is refused, if it is. Ask about every string too, since a pattern may be put
 * together far from its `new RegExp`.
 *
 * @param {string} text
 * @param {string} flags
 */
const refusalsOf = (text, flags) =>
  REFUSALS.filter(({ applies }) => applies(text, flags)).map(({ reason }) => reason);

module.exports = { refusalsOf };
