import type { CatalogueBrand } from '../catalogue-food';
import { nameKey } from '../names/name-key';
import { inItsLanguage } from '../names/tidy-text';
import { KNOWN_BRANDS } from './known-brands';

const KINDS = ['store', 'chain', 'maker'] as const;

const BRANDS_BY_KEY = new Map(
  KINDS.flatMap((kind) => KNOWN_BRANDS[kind].map((names) => ({ kind, names }))).flatMap(
    ({ kind, names }, fame) => {
      const [ja, en, ...spellings] = names;
      const brand: CatalogueBrand = { kind, name: { ja, en }, spellings, fame };
      return names.map((name) => [nameKey(name), brand] as const);
    },
  ),
);

/** The known brand that has this name or nickname, or else a new one of the given kind. */
export function brandNamed(name: string, kind: CatalogueBrand['kind'] = 'chain'): CatalogueBrand {
  return BRANDS_BY_KEY.get(nameKey(name)) ?? { kind, name: inItsLanguage(name), spellings: [] };
}
