import { lazy } from '../../text/lazy';

/** For names that each have a pattern of words: the pattern of them all, and which name a word is. */
export function wordTable<Name extends string>(words: Record<Name, string>) {
  const names = Object.keys(words) as Name[];
  const grouped = lazy(
    () => new RegExp(`^(?:${names.map((name) => `(${words[name]})`).join('|')})$`, 'i'),
  );

  return {
    pattern: `(?:${Object.values(words).join('|')})`,
    nameOf: (word: string) => names[grouped().exec(word)?.slice(1).indexOf(word) ?? -1] ?? null,
  };
}
