import {
  knownFigures,
  mapNutrients,
  netCarbOf,
  type Nutrients,
} from '../../../src/core/nutrients/nutrients';

/** A food number starts with its group. */
const GROUP = { vegetables: '06', drinks: '16', dishes: '18' };

const SPIRIT = '蒸留酒類';
const ALCOHOLIC_DRINK = /アルコール飲料類(?!.*本みりん)/;
const BATTERED = '天ぷら';
const FRIED_SEAFOOD = /(いか|えび|かき|白身)フライ/;
const POWDER = 'インスタント';

/** By food group, as the national nutrition survey counts. The table gives no dish's share. */
function vegetablesIn(group: string, path: string): number | null {
  if (group === GROUP.vegetables) return path.includes(BATTERED) ? null : 100;
  return group === GROUP.dishes && !FRIED_SEAFOOD.test(path) ? null : 0;
}

/** A row's printed figures, with those that follow from its place in the table. */
export function asCounted(foodNumber: string, path: string, printed: Nutrients): Nutrients {
  const group = foodNumber.slice(0, 2);
  const { kcal, carbG, fibreG } = printed;
  const hasNoFibre = carbG === 0 || (group === GROUP.drinks && !path.includes(POWDER));

  const counted = {
    // Distilling leaves water and alcohol, which is why the table measures little else.
    ...(path.includes(SPIRIT) && mapNutrients(() => 0)),
    ...printed,
    // Only what is drunk counts, or soy sauce would leave nobody a day without alcohol.
    alcoholG: ALCOHOLIC_DRINK.test(path) ? printed.alcoholG : 0,
    fibreG: fibreG ?? (hasNoFibre ? 0 : null),
    // The table itself takes nothing off for unmeasured fibre when it works out a food's energy.
    netCarbG: carbG === undefined ? null : netCarbOf(carbG, fibreG ?? 0),
    vegetablesG: vegetablesIn(group, path),
  };
  return { kcal, ...knownFigures((key) => counted[key]) };
}
