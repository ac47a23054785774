import { lookUpCandidates } from '../../catalogue/store/candidates';
import { nameTerm } from '../../search/full-text';
import { ownCandidate } from '../../search/own-foods';
import { soundOf } from '../../search/words/fold';
import { canStandAlone } from '../../search/words/pieces';
import { headOf, namesIn } from '../../search/words/search-text';
import { divide, type Named, type Span } from '../division';
import type { Reader } from './reader';

/** Plain foods are stored first, and a few others may only sound the same. */
const FOODS_PER_NAME = 4;

/** SQLite joins no more than 500 selects. */
const MAX_NAMES = 400;

const byName = (sound: string) => ({ anyOf: [[nameTerm(sound)]], limit: FOODS_PER_NAME });

const joined = (name: string) => headOf(name).replaceAll(' ', '');

/** Which of these folded texts are whole names of foods, by one statement. */
export async function readNames(
  { pantry: { catalogue, own } }: Reader,
  texts: readonly string[],
  names = new Map<string, Named>(),
) {
  const sounds = [...new Set(texts.filter(canStandAlone).map(soundOf))].slice(0, MAX_NAMES);
  if (sounds.length === 0) return names;

  const { custom, dishes, meals } = own;
  const foods = [
    ...[...custom, ...dishes, ...meals].map(ownCandidate),
    ...(catalogue ? await lookUpCandidates(catalogue, sounds.map(byName)) : []),
  ];

  for (const food of foods) {
    for (const written of [food.names, food.spellings, food.products].flatMap(namesIn)) {
      const name = joined(written);
      if (canStandAlone(name) && names.get(name) !== 'plain')
        names.set(name, food.brand ? 'branded' : 'plain');
    }
  }
  return names;
}

/** The id of the plain food that the catalogue lets stand in for the product of this folded name. */
export async function standInFor({ pantry: { catalogue } }: Reader, name: string) {
  if (!catalogue || !canStandAlone(name)) return undefined;

  const foods = await lookUpCandidates(catalogue, [byName(soundOf(name))]);
  return foods.find(({ products }) => namesIn(products).map(joined).includes(name))?.item;
}

/** A phone reads the amounts of a batch in about a frame. The shortest span costs as much as some letters. */
const LETTERS = { batch: 300, span: 12 };

/** The spans of each text, and their names. Each batch's statement lets the screen be drawn. */
export async function readSpans<Text>(
  reader: Reader,
  texts: Iterable<Text>,
  spansOf: (text: Text) => Iterable<Span>,
) {
  const read: { text: Text; spans: Span[] }[] = [];
  const names = new Map<string, Named>();
  const batch: string[] = [];
  let letters = 0;

  for (const text of texts) {
    const spans = [];
    for (const span of spansOf(text)) {
      spans.push(span);
      batch.push(span.name);
      letters += LETTERS.span + span.text.length;
      if (letters < LETTERS.batch || !batch.some(canStandAlone)) continue;

      await readNames(reader, batch.splice(0), names);
      letters = 0;
    }
    read.push({ text, spans });
  }
  return { read, names: await readNames(reader, batch, names) };
}

/** The division of a text into plain foods, or none. */
export async function dividePlainly(reader: Reader, spans: Iterable<Span>): Promise<Span[]> {
  const { read, names } = await readSpans(reader, [spans], (each) => each);
  const plainNames = new Map([...names].filter(([, named]) => named === 'plain'));
  return divide(read[0]?.spans ?? [], plainNames);
}
