import layout from '../../../assets/food-pictures/sheet.json';
import asset from '../../../assets/food-pictures/sheet.png';
import type { Food } from '../../core/foods/food';
import { foodKindOf } from '../../core/foods/kinds/food-kind';
import { useServices } from '../../queries/device/services-context';
import { useIsTextLarge } from '../../ui/layout/large-text';

const { columns, rows, places } = layout;
const SHEET = { asset, columns, rows, sidePt: 32 };

export function FoodPicture({ food: { name, brand } }: { food: Pick<Food, 'name' | 'brand'> }) {
  const { Sprite } = useServices();
  if (useIsTextLarge()) return null;

  const place = places[foodKindOf(name, brand)];

  return <Sprite sheet={SHEET} column={place % columns} row={Math.floor(place / columns)} />;
}
