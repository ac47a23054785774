import { lookUpCandidates } from '../../catalogue/store/candidates';
import { nameTerm } from '../../search/full-text';
import { ownCandidate } from '../../search/own-foods';
import { soundOf } from '../../search/words/fold';
import { canStandAlone } from '../../search/words/pieces';
import { headOf, namesIn } from '../../search/words/search-text';
import type { Named, Span } from '../division';
import type { Reader } from './reader';

/** Plain foods are stored first, and a few others may only sound the same. */
const FOODS_PER_NAME = 4;

/** SQLite joins no more than 500 selects. */
const MAX_NAMES = 400;

/** Those of the spans' names that are a plain food's. */
export async function readPlainNames(reader: Reader, spans: readonly Span[]) {
  const names = await readNames(
    reader,
    spans.map(({ name }) => name),
  );
  return new Map([...names].filter(([, named]) => named === 'plain'));
}

/** Which of these folded texts are whole names of foods, by one statement. */
export async function readNames({ pantry: { catalogue, own } }: Reader, texts: readonly string[]) {
  const names = new Map<string, Named>();
  const sounds = [...new Set(texts.filter(canStandAlone).map(soundOf))].slice(0, MAX_NAMES);
  if (sounds.length === 0) return names;

  const lookups = sounds.map((sound) => ({ anyOf: [[nameTerm(sound)]], limit: FOODS_PER_NAME }));
  const { custom, dishes, meals } = own;
  const foods = [
    ...[...custom, ...dishes, ...meals].map(ownCandidate),
    ...(catalogue ? await lookUpCandidates(catalogue, lookups) : []),
  ];

  for (const food of foods) {
    for (const written of [food.names, food.spellings, food.products].flatMap(namesIn)) {
      const name = headOf(written).replaceAll(' ', '');
      if (canStandAlone(name) && names.get(name) !== 'plain')
        names.set(name, food.brand ? 'branded' : 'plain');
    }
  }
  return names;
}
