import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { isAdult } from '../../../core/goals/profile';
import type { NutrientKey } from '../../../core/nutrients/nutrients';
import { DAILY_NUTRIENTS, WEEKLY_NUTRIENTS } from '../../../core/nutrition/choices';
import { PRESET_NAMES, presetOf, withPreset } from '../../../core/nutrition/presets';
import { asksTooMuch, menstruates, targetOf } from '../../../core/nutrition/targets';
import { formatKcal, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { targetText } from '../../../i18n/nutrient-text';
import { useChangeChoices, useEater, usePlainAllowance } from '../../../queries/food/nutrition';
import { SwitchRow } from '../../../ui/controls/switch-row';
import { ChoiceField } from '../../../ui/forms/choice-field';
import { Card } from '../../../ui/layout/card';
import { ScrollScreen } from '../../../ui/layout/screen';
import { ListRow } from '../../../ui/lists/list-row';
import { SectionTitle } from '../../../ui/lists/section-title';
import { useToast } from '../../../ui/overlays/toast';
import { Caption, Subtext } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { ShownRow } from './shown-row';

function PresetCard() {
  const { nutrientTargets: words } = useMessages();
  const toast = useToast();
  const eater = useEater();
  const allowance = usePlainAllowance();
  const changeChoices = useChangeChoices();
  const preset = presetOf(eater.choices);

  return (
    <Card>
      <ChoiceField
        label={words.preset}
        options={PRESET_NAMES.map((value) => ({ value, label: words.presets[value] }))}
        value={preset ?? null}
        onChange={(name) =>
          changeChoices((choices) => withPreset(choices, name)).catch(toast.failed)
        }
      />
      <Subtext>{preset ? words.aboutPresets[preset] : words.byHand}</Subtext>
      {asksTooMuch(eater, allowance) && (
        <Subtext role="alert" color="overText">
          {words.asksTooMuch}
        </Subtext>
      )}
    </Card>
  );
}

function TargetRows({ nutrients }: { nutrients: readonly NutrientKey[] }) {
  const t = useMessages();
  const navigation = useNavigation();
  const eater = useEater();
  const allowance = usePlainAllowance();

  return nutrients.map((nutrient) => (
    <ListRow
      key={nutrient}
      title={t.nutrients[nutrient].short}
      detail={joinDetails(
        targetText(nutrient, targetOf(nutrient, eater, allowance), t),
        nutrient in eater.choices.own && t.nutrientTargets.byHand,
      )}
      onPress={() => navigation.navigate('NutrientTarget', { nutrient })}
    />
  ));
}

function Targets() {
  const t = useMessages();
  const toast = useToast();
  const navigation = useNavigation();
  const eater = useEater();
  const { date, kcal } = usePlainAllowance();
  const changeChoices = useChangeChoices();

  return (
    <>
      <PresetCard />
      <SectionTitle>{t.nutrientTargets.daily}</SectionTitle>
      <Card flush>
        <ListRow
          title={t.food.energy}
          detail={formatKcal(kcal)}
          onPress={() => navigation.navigate('KcalTarget')}
        />
        <TargetRows nutrients={DAILY_NUTRIENTS} />
      </Card>

      <SectionTitle>{t.nutrition.weekly}</SectionTitle>
      <Card flush>
        {eater.profile.sex === 'female' && (
          <SwitchRow
            title={t.nutrientTargets.menstruates}
            detail={t.nutrientTargets.menstruatesHint}
            isOn={menstruates(eater, date)}
            onChange={(isOn) =>
              changeChoices((choices) => ({ ...choices, menstruates: isOn })).catch(toast.failed)
            }
          />
        )}
        <TargetRows nutrients={WEEKLY_NUTRIENTS} />
      </Card>
      <Caption style={styles.note}>{t.nutrientTargets.credit}</Caption>
    </>
  );
}

export function NutrientTargetsScreen() {
  const t = useMessages();
  const hasTargets = isAdult(useEater().profile.birthDate, usePlainAllowance().date);

  return (
    <ScrollScreen title={t.nutrientTargets.title}>
      <Card flush>
        <ShownRow />
      </Card>
      {hasTargets ? (
        <Targets />
      ) : (
        <Caption style={styles.note}>{t.nutrition.notForChildren}</Caption>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg } });
