import { knownBrandsNamed } from '../brands/known-brands';
import { lineIn, soleLineOf } from '../brands/product-lines';
import { readBrand } from '../brands/read-brand';
import { brandFinder } from '../brands/unify-brands';
import { brandKey } from '../catalogue-food';
import { inJapanese } from '../names/english-words';
import { nameKey } from '../names/name-key';
import { isJapanese } from '../names/tidy-text';
import { kindOfPack } from './kind-of-pack';
import { varietyNamedBy } from './named-varieties';
import { isMakersOwn, type Listing, type Pack } from './pack';
import { varietyOf } from './variety';

function withoutLeadingBrand({ name, brand }: Pack): string {
  const [, first = '', rest = name] = /^(\S+) (.*\p{L}.*)/u.exec(name) ?? [];
  const isBrand =
    brand && (nameKey(first) === brandKey(brand) || knownBrandsNamed(first).includes(brand));
  return isBrand && isJapanese(rest) ? rest : name;
}

function withLineOfVariety(pack: Pack): Pack {
  const named = varietyNamedBy(pack);
  if (!named || (isMakersOwn(pack) && pack.line)) return pack;

  const { line, variety } = named;
  const name = `${line.ja} ${variety}`.trim();
  const englishName = isJapanese(pack.name) ? pack.englishName : pack.name;
  return { ...pack, line, name, englishName, kind: kindOfPack({ ...pack, name }, line) };
}

/** The public repeats the brand in a name, and leaves the line out or writes it in romaji. */
function withNameMended(pack: Pack): Pack {
  const { name, line } = pack;
  if (isMakersOwn(pack)) return pack;

  const isNamedWell =
    !line ||
    (line.isPlainWord && isJapanese(name)) ||
    (name.includes(line.ja) && name.match(line.pattern)?.length === 1);
  if (isNamedWell) return line?.isMakersName ? pack : { ...pack, name: withoutLeadingBrand(pack) };

  const variety = varietyOf(pack);
  return {
    ...pack,
    name: `${line.ja} ${inJapanese(variety)}`.trim(),
    englishName: isJapanese(name) ? pack.englishName : `${line.en} ${variety}`.trim(),
  };
}

/** The public may write the line as the brand, or beside it: ニュータッチ凄麺. */
function lineOf({ name, brandText }: Listing, brand: Pack['brand']): Pack['line'] {
  const asBrand = lineIn(brandText, brand);
  return lineIn(name, brand) ?? (asBrand && !asBrand.isMakersName ? asBrand : soleLineOf(brand));
}

/** Gives each listing its brand, its line and its kind. */
export function identify(listings: readonly Listing[]): Pack[] {
  const brandOf = brandFinder(listings);

  return listings.map((listing) => {
    const written = readBrand(listing.brandText);
    const isBeyondDoubt = isMakersOwn(listing) && written.known.length === 1;
    const brand = (isBeyondDoubt ? written.known[0] : brandOf(listing)) ?? null;
    const line = lineOf(listing, brand);
    const pack = withLineOfVariety({ ...listing, brand, line, kind: kindOfPack(listing, line) });

    // The public's register takes nearly every millilitre for a gram.
    const unit = pack.kind.isDrunk && !isMakersOwn(pack) ? 'ml' : pack.unit;
    return withNameMended({ ...pack, unit });
  });
}
