import type { ProductLine } from '../brands/product-lines';
import { kindOf, kindsOf } from '../kinds/kind-of';
import { isWithin, UNKNOWN_KIND, type Kind } from '../kinds/kinds';
import { withJapaneseWords } from '../names/english-words';
import type { Listing } from './pack';

/** Most words after a line's name are flavours, but these make it another kind of food. */
const OTHER_FORM =
  /アイス(?![コテカ])|ドリンク(タイプ)?|のむヨーグルト|ヨーグルト(?= |$)|粉末|パウダー|ゼリー|グミ|プロテインバー|の素$|\bDip\b/g;

const otherFormIn = (name: string) => withJapaneseWords(name).match(OTHER_FORM)?.at(-1);

/** In 100 g or ml. */
const SALT_G = { mostInDrink: 0.5, leastInSauce: 4 };

function hasFiguresOf({ onlyWith }: Kind, per100: Listing['per100']): boolean {
  if (!per100) return true;

  const { kcal, proteinG = 0, carbG = 0, saltG: given = 0 } = per100;
  const { minSaltG, maxCarbG, maxProteinG, maxProteinPerSalt } = onlyWith;
  // A salt that is unknown, or entered as zero for that reason, must not rule a seasoning out.
  const saltG = given > 0 ? given : Math.max(minSaltG, SALT_G.leastInSauce);

  return (
    isWithin(kcal, onlyWith.kcal) &&
    saltG >= minSaltG &&
    carbG <= maxCarbG &&
    proteinG <= Math.max(maxProteinG, saltG * maxProteinPerSalt)
  );
}

/** The likeliest kind that its line or its name tells, and that its figures allow. */
export function kindOfPack({ name, per100, unit }: Listing, line?: ProductLine): Kind {
  // A liquid's salt tells a sauce whatever it is called, and a drink whose name says nothing.
  const saltG = per100?.saltG ?? 0;
  if (unit === 'ml' && saltG >= SALT_G.leastInSauce) return kindOf('dressing');

  const named = kindsOf(line?.food ? (otherFormIn(name) ?? line.food) : name);
  const kinds = unit === 'ml' && saltG <= SALT_G.mostInDrink ? [...named, kindOf('drink')] : named;
  return kinds.find((kind) => hasFiguresOf(kind, per100)) ?? UNKNOWN_KIND;
}
