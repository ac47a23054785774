import { totalNutrient } from '../../core/entries/nutrient-total';
import { type Serving } from '../../core/foods/serving';
import { BASIC_NUTRIENTS, NUTRIENTS } from '../../core/nutrients/nutrients';
import { formatFixed } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { Column } from '../../ui/layout/layout';
import { StatRow } from '../../ui/text/stat';
import { Caption } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** Protein, fat, carbohydrate and salt. An unknown figure shows as a dash, never as zero. */
export function NutrientTotals({ servings }: { servings: readonly Serving[] }) {
  const t = useMessages();
  const styles = useStyles();
  const totals = BASIC_NUTRIENTS.map((key) => ({ key, ...totalNutrient(servings, key) }));

  const stats = totals.map(({ key, amount, isPartial }) => {
    const { unit, decimals } = NUTRIENTS[key];
    const value = amount === null ? null : formatFixed(amount, decimals) + (isPartial ? '+' : '');
    return { label: t.nutrients[key].short, value, unit, variant: 'label' as const };
  });

  return (
    <Column gap="xs">
      <Column style={styles.strip}>
        <StatRow stats={stats} />
      </Column>
      {totals.some((total) => total.isPartial) && <Caption>{t.day.partialNutrients}</Caption>}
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
