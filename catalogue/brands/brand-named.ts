import type { CatalogueBrand } from '../catalogue-food';
import { inItsLanguage } from '../names/tidy-text';
import { knownBrandsNamed } from './known-brands';

export const newBrand = (name: string, kind: CatalogueBrand['kind']): CatalogueBrand => ({
  kind,
  name: inItsLanguage(name),
  spellings: [],
});

/** The known brand that has this name or nickname, or else a new one of the given kind. */
export const brandNamed = (name: string, kind: CatalogueBrand['kind'] = 'chain') =>
  knownBrandsNamed(name)[0] ?? newBrand(name, kind);
