import { intakeKcalOf } from '../../../core/entries/food-entry';
import { totalNutrient } from '../../../core/entries/nutrient-total';
import type { NutrientKey } from '../../../core/nutrients/nutrients';
import { isMostlyKnown } from '../../../core/nutrition/balance';
import type { Plate } from '../../../core/suggestions/suggest';
import { formatKcal, joinDetails, joinSpoken } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { helpingText, servingText } from '../../../i18n/names';
import { amountText } from '../../../i18n/nutrient-text';
import { FoodPicture } from '../../../parts/foods/food-picture';
import { IconDisc } from '../../../ui/controls/icon-button';
import { Touchable } from '../../../ui/controls/touchable';
import { Column } from '../../../ui/layout/layout';
import { Phrases } from '../../../ui/text/phrases';
import { Caption, Text } from '../../../ui/text/text';
import { makeStyles } from '../../../ui/theme/theme-context';
import { radius, space } from '../../../ui/theme/tokens';

interface PlateRowProps {
  plate: Plate;
  /** Those whose amounts it states, where they are known. */
  nutrients: readonly NutrientKey[];
  /** The shop is named above it. */
  isUnderShop: boolean;
  onLog: (name: string, plate: Plate) => unknown;
}

/** The whole card logs its foods. */
export function PlateRow({ plate, nutrients, isUnderShop, onLog }: PlateRowProps) {
  const t = useMessages();
  const styles = useStyles();
  const name = joinDetails(...plate.map((helping) => helping.name));
  const kcal = formatKcal(intakeKcalOf(plate));
  const amounts = nutrients
    .map((key) => ({ key, ...totalNutrient(plate, key) }))
    .filter((total) => isMostlyKnown(total))
    .map((total) => `${t.nutrients[total.key].short} ${amountText(total)}`);

  return (
    <Touchable
      label={joinSpoken(t.suggestions.log(name), kcal, ...amounts)}
      onPress={() => onLog(name, plate)}
      style={styles.card}
    >
      {plate[0] && <FoodPicture food={plate[0]} />}
      <Column grow gap="xs">
        {plate.map((helping, index) => (
          <Phrases key={index}>
            <Text>{helping.name}</Text>
            <Caption>{isUnderShop ? servingText(helping) : helpingText(helping)}</Caption>
          </Phrases>
        ))}
        <Phrases>
          <Text variant="label" bold>
            {kcal}
          </Text>
          {amounts.map((amount) => (
            <Caption key={amount}>{amount}</Caption>
          ))}
        </Phrases>
      </Column>
      <IconDisc icon="add" emphasis="soft" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
