import path from 'node:path';
import { promisify } from 'node:util';
import kuromoji from 'kuromoji';
import type { Token } from '../../src/core/search/words/dictionary';
import { hasKanji } from '../../src/core/search/words/fold';
import { readTokens } from '../../src/core/search/words/readings';

/** The kana readings of a text, likeliest first. A text without kanji needs none. */
export type ReadAloud = (text: string) => string[];

const DICTIONARY_DIR = path.join(path.dirname(require.resolve('kuromoji/package.json')), 'dict');

function tokenOf({ surface_form: written, reading = written }: kuromoji.IpadicFeatures): Token {
  return { written, reading: hasKanji(written) ? reading : written };
}

/** The tokenizer alone reads 牛丼 as うしどんぶり, so it only fills the gaps in the food lexicon. */
export async function loadReadAloud(): Promise<ReadAloud> {
  const builder = kuromoji.builder({ dicPath: DICTIONARY_DIR });
  const tokenizer = await promisify(builder.build.bind(builder))();

  return (text) => (hasKanji(text) ? readTokens(tokenizer.tokenize(text).map(tokenOf)) : []);
}
