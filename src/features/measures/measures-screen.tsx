import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../app/routes';
import { goalOf, type Measure } from '../../core/measures/measure';
import { joinSpoken } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { measureName, measureText } from '../../i18n/measure-text';
import { useUnits } from '../../i18n/units-context';
import { useCalendarMeasure, useSaveMeasure } from '../../queries/measures';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { ChoiceField } from '../../ui/forms/choice-field';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { useToast } from '../../ui/overlays/toast';
import { Caption } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

function MeasureRow({ measure }: { measure: Measure }) {
  const t = useMessages();
  const units = useUnits();
  const toast = useToast();
  const navigation = useNavigation();
  const saveMeasure = useSaveMeasure();
  const { id } = measure;
  const name = measureName(measure, t);
  const goal = goalOf(measure);

  return (
    <SwitchRow
      title={name}
      detail={goal ? t.measures.goalIs(measureText(measure, goal, t, units)) : undefined}
      isOn={measure.isOn}
      onChange={(isOn) => saveMeasure({ id, isOn }).catch(toast.failed)}
      actions={
        <IconButton
          icon="graphs"
          emphasis="soft"
          label={joinSpoken(t.measures.seeGraph, name)}
          onPress={() => navigation.navigate('MeasureGraph', { id })}
        />
      }
    />
  );
}

/** Where the user chooses what to follow besides the weight. */
export function MeasuresScreen({ navigation }: ScreenProps<'Measures'>) {
  const t = useMessages();
  const toast = useToast();
  const { measures, settings } = useSetup();
  const inCalendar = useCalendarMeasure();
  const saveSettings = useSaveSettings();

  const followed = measures
    .filter(({ isOn }) => isOn)
    .map((measure) => ({ value: measure.id, label: measureName(measure, t) }));

  return (
    <ScrollScreen
      title={t.measures.title}
      footer={
        <Button
          icon="add"
          label={t.measures.newMeasure}
          onPress={() => navigation.navigate('Measure', {})}
        />
      }
    >
      <Caption style={styles.note}>{t.measures.about}</Caption>
      <Card flush>
        {measures.map((measure) => (
          <MeasureRow key={measure.id} measure={measure} />
        ))}
      </Card>
      <Card flush>
        <SwitchRow
          title={t.cycles.title}
          detail={t.cycles.about}
          isOn={settings.followsCycle}
          onChange={(followsCycle) => saveSettings({ followsCycle }).catch(toast.failed)}
        />
      </Card>
      {settings.followsCycle && <Caption style={styles.note}>{t.cycles.caution}</Caption>}
      {followed.length > 0 && (
        <Card>
          <ChoiceField
            label={t.measures.inCalendar}
            options={[{ value: null, label: t.measures.weightOnly }, ...followed]}
            value={inCalendar?.id ?? null}
            onChange={(calendarMeasureId) =>
              saveSettings({ calendarMeasureId }).catch(toast.failed)
            }
          />
        </Card>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: space.lg } });
