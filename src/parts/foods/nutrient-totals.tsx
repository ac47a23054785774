import { View } from 'react-native';
import { totalNutrient } from '../../core/entries/nutrient-total';
import type { Serving } from '../../core/foods/serving';
import { BASIC_NUTRIENTS } from '../../core/nutrients/nutrients';
import { useMessages } from '../../i18n/language-context';
import { amountFigure } from '../../i18n/nutrient-text';
import { useSetup } from '../../queries/setup';
import { Column } from '../../ui/layout/layout';
import { Stat } from '../../ui/text/stat';
import { Caption } from '../../ui/text/text';
import { useStripStyles } from '../nutrition/use-strip-styles';

/** A label's four nutrients, and any other that the user follows. An unknown one is a dash. */
export function NutrientTotals({ servings }: { servings: readonly Serving[] }) {
  const t = useMessages();
  const keys = [...new Set([...BASIC_NUTRIENTS, ...useSetup().settings.nutrition.shown])];
  const { strip, cell } = useStripStyles(keys.length);
  const totals = keys.map((key) => ({ key, ...totalNutrient(servings, key) }));

  return (
    <Column gap="xs">
      <View style={strip}>
        {totals.map((total) => (
          <Stat
            key={total.key}
            label={t.nutrients[total.key].short}
            {...amountFigure(total)}
            variant="label"
            style={cell}
          />
        ))}
      </View>
      {totals.some((total) => total.isPartial) && <Caption>{t.day.partialNutrients}</Caption>}
    </Column>
  );
}
