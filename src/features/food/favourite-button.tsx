import { StyleSheet } from 'react-native';
import type { Food } from '../../core/foods/food';
import { useMessages } from '../../i18n/language-context';
import { useIsFavourite, useSetFavourite } from '../../queries/food/own-foods';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icons/icon';
import { useToast } from '../../ui/overlays/toast';
import { CENTERED, TOUCH_SIZE } from '../../ui/theme/tokens';

export function FavouriteButton({ food }: { food: Food }) {
  const t = useMessages();
  const toast = useToast();
  const isFavourite = useIsFavourite(food);
  const setFavourite = useSetFavourite();

  return (
    <Touchable
      role="switch"
      label={t.food.favourite}
      checked={isFavourite}
      onPress={() => setFavourite(food, !isFavourite).catch(toast.failed)}
      style={styles.target}
    >
      <Icon
        name={isFavourite ? 'starred' : 'favourite'}
        size={24}
        color={isFavourite ? 'accent' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { ...CENTERED, width: TOUCH_SIZE, height: TOUCH_SIZE },
});
