import type { CatalogueFood } from '../catalogue-food';
import { withoutFaulty, type LeaveOut } from '../checks/left-out';
import { faultOfServing, faultPer100g } from '../checks/plausibility';
import { faultOfName } from '../products/tidy-name';
import { hasFalseEnergy, withoutFalseWeight } from './false-energy';
import { withoutFalseZeros } from './false-zeros';
import { foodsOfPacks } from './foods-of-packs';
import { identify } from './identify';
import type { Listing, Pack } from './pack';
import { mendPackFigures } from './pack-figures';

/** A label rounds the figures of a small serving, so that 100 g of it may seem to hold too much. */
function faultOfRow({ name, per100, serving }: Pack): string | null {
  if (serving?.figures) return faultOfName(name) ?? faultOfServing(serving.figures);
  return faultOfName(name) ?? (per100 && (faultPer100g(per100) ?? faultOfServing(per100)));
}

const faultOf = (pack: Pack) =>
  faultOfRow(pack) ?? (hasFalseEnergy(pack) ? 'energy that such a food cannot have' : null);

/** The foods of the makers' and the public's listings, which only together show what is one product. */
export function foodsOfListings(listings: readonly Listing[], leaveOut: LeaveOut): CatalogueFood[] {
  const packs = mendPackFigures(identify(listings)).map(withoutFalseWeight);
  return foodsOfPacks(withoutFaulty(packs, faultOf, leaveOut).map(withoutFalseZeros), leaveOut);
}
