import { useWindowDimensions } from 'react-native';
import { kcalOf } from '../../core/foods/serving';
import { answered, swapped, type MealItem } from '../../core/meals/meal';
import { formatKcal, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { helpingText } from '../../i18n/names';
import { Chip } from '../../ui/controls/chip';
import { IconButton } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { ListRow, ROW_HEIGHT } from '../../ui/lists/list-row';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';
import { FoodPicture } from '../foods/food-picture';
import { Kcal } from '../foods/kcal';

/** In points. On a narrower screen, the kcal go into the small print to leave the name room. */
const FIGURE_FROM_WIDTH = 375;

interface MealItemRowProps {
  item: MealItem;
  /** Starts the small print. */
  note?: string;
  /** Gets `null` when the item is removed. */
  onChange: (item: MealItem | null) => void;
  onOpen: () => void;
}

/** One food as it was read, with the question about it if there is one. */
export function MealItemRow({ item, note, onChange, onOpen }: MealItemRowProps) {
  const t = useMessages();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [match, ...others] = item.matches;
  const name = match?.helping.name ?? item.text;

  const remove = (
    <IconButton
      icon="close"
      size={32}
      label={t.mealCard.remove(name)}
      onPress={() => onChange(null)}
    />
  );

  if (!match) {
    return (
      <Row gap="sm" style={[styles.question, styles.unfound]}>
        <Icon name="warning" color="overText" size={18} />
        <Column grow>
          <Text numberOfLines={3}>{name}</Text>
          <Text variant="caption" color="overText">
            {t.mealCard.notFound}
          </Text>
        </Column>
        {remove}
      </Row>
    );
  }
  const { helping, food, doubt } = match;
  const kcal = formatKcal(kcalOf(helping));
  const hasFigure = width >= FIGURE_FROM_WIDTH;

  return (
    <Column>
      <ListRow
        title={name}
        leading={<FoodPicture food={helping} />}
        detail={joinDetails(
          !hasFigure && kcal,
          note,
          helpingText(helping),
          food?.isRaw && t.mealCard.raw,
        )}
        spoken={hasFigure ? kcal : undefined}
        figure={hasFigure && <Kcal variant="body" value={kcalOf(helping)} />}
        trailing={false}
        onPress={onOpen}
        actions={
          <>
            <IconButton
              repeatable
              icon="repeat"
              emphasis="neutral"
              size={32}
              disabled={others.length === 0}
              label={t.mealCard.swap(name)}
              onPress={() => onChange(swapped(item))}
            />
            {remove}
          </>
        }
      />
      {doubt && (
        <Row wrap justify="flex-end" style={styles.question}>
          <Text variant="caption" color="overText" style={styles.words}>
            {t.mealCard.question(item.text, t.mealCard.doubts[doubt])}
          </Text>
          <Chip icon="check" label={t.mealCard.agree} onPress={() => onChange(answered(item))} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  question: {
    columnGap: space.sm,
    marginHorizontal: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.overSoft,
  },
  unfound: { minHeight: ROW_HEIGHT, paddingRight: 0, paddingVertical: space.xs },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingVertical: space.xs },
}));
