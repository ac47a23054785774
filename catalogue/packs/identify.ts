import { knownBrandsNamed } from '../brands/known-brands';
import { lineIn, soleLineOf, type ProductLine } from '../brands/product-lines';
import { readBrand } from '../brands/read-brand';
import { brandFinder } from '../brands/unify-brands';
import { brandKey } from '../catalogue-food';
import { kindOf } from '../kinds/kind-of';
import { UNKNOWN_KIND, type Kind } from '../kinds/kinds';
import { inJapanese } from '../names/english-words';
import { nameKey } from '../names/name-key';
import { isJapanese } from '../names/tidy-text';
import { varietyNamedBy } from './named-varieties';
import { isMakersOwn, type Listing, type Pack } from './pack';
import { varietyOf } from './variety';

/** Most words after a line's name are flavours, but these make it another kind of food. */
const OTHER_FORM =
  /アイス(?![コテカ])|ドリンク(タイプ)?|のむヨーグルト|ヨーグルト(?= |$)|粉末|パウダー|ゼリー|グミ|プロテインバー|の素$/g;

/** A drink with more is a powder, leaves or a syrup, or only tastes of that drink. */
const MAX_KCAL_PER_100_ML = { alcohol: 300, others: 130 };
const MAX_SALT_G_PER_100_ML = 0.5;

/** In 100 g. A salty sauce may have more protein than an oil or a syrup. */
const SAUCE = { maxProteinG: 3, maxProteinPerSalt: 2.5, usualSaltG: 4 };

/** A dish may be named for its sauce, as さばのおろしポン酢 is, but has far more protein than salt. */
function isDishWithSauce({ helping }: Kind, per100: Listing['per100']): boolean {
  const { proteinG = 0, saltG = SAUCE.usualSaltG } = per100 ?? {};
  return (
    helping === 'spoon' && proteinG > Math.max(SAUCE.maxProteinG, saltG * SAUCE.maxProteinPerSalt)
  );
}

function kindOfListing({ name, per100, unit }: Listing, line?: ProductLine): Kind {
  const named = kindOf(line?.food ? (name.match(OTHER_FORM)?.at(-1) ?? line.food) : name);
  const isUnsaltedLiquid = unit === 'ml' && (per100?.saltG ?? 0) <= MAX_SALT_G_PER_100_ML;
  const kind = named === UNKNOWN_KIND && isUnsaltedLiquid ? kindOf('drink') : named;
  const maxKcal = MAX_KCAL_PER_100_ML[kind.category === 'alcohol' ? 'alcohol' : 'others'];

  const isNoDrink = kind.isDrunk && (per100?.kcal ?? 0) > maxKcal;
  return isNoDrink || isDishWithSauce(kind, per100) ? UNKNOWN_KIND : kind;
}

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
  return { ...pack, line, name, englishName, kind: kindOfListing({ ...pack, name }, line) };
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

/** Gives each listing its brand, its line and its kind. */
export function identify(listings: readonly Listing[]): Pack[] {
  const brandOf = brandFinder(listings);

  return listings.map((listing) => {
    const written = readBrand(listing.brandText);
    const isBeyondDoubt = isMakersOwn(listing) && written.known.length === 1;
    const brand = (isBeyondDoubt ? written.known[0] : brandOf(listing)) ?? null;
    const line =
      lineIn(listing.name, brand) ??
      (written.line?.maker === brand ? written.line : soleLineOf(brand));
    const pack = withLineOfVariety({ ...listing, brand, line, kind: kindOfListing(listing, line) });

    // The public's register takes nearly every millilitre for a gram.
    const unit = pack.kind.isDrunk && !isMakersOwn(pack) ? 'ml' : pack.unit;
    return withNameMended({ ...pack, unit });
  });
}
