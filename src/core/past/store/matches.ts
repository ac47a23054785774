// Turns one meaning of a query into what the index is asked.
import sql from 'sql-template-tag';
import type { Statements } from '../../db/database';
import { MEMO_ICONS, type MemoIconName } from '../../memos/memo';
import type { Closeness } from '../results';
import type { Terms } from '../terms';
import { iconToken, letterTokens, matchAll, matchAny, phraseOf } from '../tokens';
import type { Pattern } from '../word-pattern';

/** Spells a word from its start, and follows only the writings that some food or memo has so far. */
async function matchOf(db: Statements, { match, writings }: Pattern) {
  if (!writings) return match;

  const steps = writings.map(({ from, to, text }) => [from, to, `${letterTokens(text)} `]);
  const phrase = sql`'"' || tokens || (value ->> 2) || '"'`;

  const spellings = await db.column<string>(sql`
    SELECT tokens FROM (
      WITH RECURSIVE spelt (place, tokens) AS (
        SELECT 0, ''
        UNION
        SELECT value ->> 1, tokens || (value ->> 2) FROM spelt, json_each(${JSON.stringify(steps)})
        WHERE value ->> 0 = place AND (
          EXISTS (SELECT 1 FROM pastFoodTokens(${phrase}))
          OR EXISTS (SELECT 1 FROM pastMemoTokens(${phrase}))
        )
      )
      SELECT * FROM spelt
    ) WHERE place = ${Math.max(...writings.map(({ to }) => to))}`);

  return spellings.length > 0 ? matchAny(spellings.map(phraseOf)) : match;
}

export async function matchesOf(
  db: Statements,
  { fold, phrases, inEnglish }: Terms,
  tagOf: (icon: MemoIconName) => string,
) {
  const spelt = await Promise.all(
    phrases.map((phrase) =>
      Promise.all(
        phrase.map(async (pattern) => ({ ...pattern, match: await matchOf(db, pattern) })),
      ),
    ),
  );
  const anyPhrase = (matchFor: (pattern: Pattern) => string) =>
    matchAny(spelt.map((phrase) => matchAll(phrase.map(matchFor))));

  const tags = MEMO_ICONS.map((icon) => ({ icon, folded: fold(tagOf(icon)) }));
  const memos = anyPhrase(({ regex, match }) => {
    const named = tags.filter(({ folded }) => folded.search(regex) >= 0);
    return matchAny([match, ...named.map(({ icon }) => phraseOf(iconToken(icon)))]);
  });

  const food = anyPhrase(({ match }) => match);
  const english = inEnglish.map((words) => `words: ${phraseOf(words)}`);
  const namedOrRelated = matchAny([`{words keywords}: ${food}`, ...english]);
  const foods: Record<Closeness, string> = {
    named: `words: ${food}`,
    related: `${namedOrRelated} NOT words: ${food}`,
    otherName: `{words spellings}: ${food} NOT ${namedOrRelated}`,
  };

  return { memos, foods };
}
