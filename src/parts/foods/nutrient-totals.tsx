import { nutrientsOf, type Serving } from '../../core/foods/serving';
import { mapNutrients, NUTRIENT_KEYS, totalNutrient } from '../../core/nutrients/nutrients';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Column } from '../../ui/layout/layout';
import { StatRow } from '../../ui/text/stat';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** Protein, fat, carbohydrate and salt. An unknown figure shows as a dash, never as zero. */
export function NutrientTotals({ servings }: { servings: readonly Serving[] }) {
  const t = useMessages();
  const styles = useStyles();
  const eaten = servings.map(nutrientsOf);
  const totals = mapNutrients((key) => totalNutrient(eaten, key));

  const stats = NUTRIENT_KEYS.map((key) => {
    const { grams, isPartial } = totals[key];
    const value = grams === null ? null : formatTenths(grams) + (isPartial ? '+' : '');
    return { label: t.food.nutrients[key], value, unit: 'g', variant: 'label' as const };
  });

  return (
    <Column gap="xs">
      <Column style={styles.strip}>
        <StatRow stats={stats} />
      </Column>
      {Object.values(totals).some((total) => total.isPartial) && (
        <Text variant="caption" color="muted">
          {t.day.partialNutrients}
        </Text>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
