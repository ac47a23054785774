import { Image, StyleSheet, View } from 'react-native';
import layout from '../../../assets/food-pictures/sheet.json';
import sheet from '../../../assets/food-pictures/sheet.png';
import type { Food } from '../../core/foods/food';
import { foodKindOf } from '../../core/foods/kinds/food-kind';
import { useIsTextLarge } from '../../ui/layout/large-text';

const SIDE = 36;

/** A window onto the one sheet of pictures, so a row that is reused for another food loads nothing. */
export function FoodPicture({ food: { name, brand } }: { food: Pick<Food, 'name' | 'brand'> }) {
  if (useIsTextLarge()) return null;

  const place = layout.places[foodKindOf(name, brand)];
  const transform = [
    { translateX: -SIDE * (place % layout.columns) },
    { translateY: -SIDE * Math.floor(place / layout.columns) },
  ];

  return (
    <View aria-hidden style={styles.window}>
      <Image source={sheet} fadeDuration={0} style={[styles.sheet, { transform }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The pictures have a margin of their own.
  window: { width: SIDE, height: SIDE, marginHorizontal: -3, overflow: 'hidden' },
  sheet: { width: SIDE * layout.columns, height: SIDE * layout.rows },
});
