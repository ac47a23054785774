import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { parse as parseYaml } from 'yaml';
import { z } from 'zod';
import { LANGUAGES } from '../../src/core/text/language';
import { bundle, PROJECT_DIR } from './bundle';
import { runOnBoth } from './on-both';

export const SEARCH = 'test/hermes/keystrokes.ts';

const OWN_QUERIES = path.join(PROJECT_DIR, 'test/catalogue/queries.yaml');
const DIFFERENCES_SHOWN = 10;

const querySchema = z.object({ lang: z.enum(LANGUAGES), query: z.string() });
type Query = z.infer<typeof querySchema>;

function ownQueries(): Query[] {
  const kinds = z
    .record(z.string(), z.record(z.string(), z.unknown()))
    .parse(parseYaml(readFileSync(OWN_QUERIES, 'utf8')));

  return Object.entries(kinds).flatMap(([kind, labels]) =>
    Object.keys(labels).map((query): Query => ({
      lang: kind.startsWith('English') ? 'en' : 'ja',
      query,
    })),
  );
}

function queriesIn(tsvFile: string): Query[] {
  // A TSV has no quoting, which is what the fast mode assumes.
  const options = { delimiter: '\t', header: true, skipEmptyLines: true, fastMode: true };
  const rows = Papa.parse(readFileSync(tsvFile, 'utf8'), options).data;
  const { data } = z.array(querySchema).nonempty().safeParse(rows);
  if (!data) throw new Error(`${tsvFile} needs the columns lang (ja or en) and query, with tabs.`);
  return data;
}

/** What the field holds after each keystroke, once each. */
function keystrokesOf(queries: Query[]): Query[] {
  const typed = queries.flatMap(({ lang, query }) =>
    Array.from(query).map((_, at, letters) => ({ lang, query: letters.slice(0, at + 1).join('') })),
  );
  return [...new Map(typed.map((each) => [`${each.lang} ${each.query}`, each])).values()];
}

/** Fails unless every query, at every keystroke, lists the same foods on both engines. */
export async function compareSearch(tsvFile: string | undefined): Promise<string> {
  const queries = tsvFile ? queriesIn(tsvFile) : ownQueries();
  const keystrokes = keystrokesOf(queries);
  const program = await bundle('search', { main: SEARCH });
  const { node, hermes } = await runOnBoth<string[]>(program, keystrokes);

  const differences = keystrokes.flatMap(({ query }, at) =>
    node[at] === hermes[at]
      ? []
      : `${query}\n  Node:   ${node[at] ?? ''}\n  Hermes: ${hermes[at] ?? ''}`,
  );
  if (differences.length > 0) {
    const heading = `${differences.length} of ${keystrokes.length} lists differ between the engines.`;
    throw new Error([heading, ...differences.slice(0, DIFFERENCES_SHOWN)].join('\n'));
  }

  const found = node.filter(Boolean).length;
  if (found === 0) throw new Error('No query found a food, so there was nothing to compare.');
  return `${queries.length} queries give the same lists on both engines at all ${keystrokes.length} keystrokes, of which ${found} find foods.`;
}
