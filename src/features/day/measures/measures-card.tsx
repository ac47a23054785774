import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SLOTS, type Slot } from '../../../core/body/body';
import type { DayLog } from '../../../core/days/day';
import { entriesOf, goalOf, type Measure, type MeasureEntry } from '../../../core/measures/measure';
import type { DateKey } from '../../../core/time/dates';
import { joinDetails, joinSpoken } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { measureName, measureParts, measureText } from '../../../i18n/measure-text';
import { useUnits } from '../../../i18n/units-context';
import { useChosenDate, useToday } from '../../../queries/device/clock';
import { useAddToTotal } from '../../../queries/measures';
import { useSetup } from '../../../queries/setup';
import { StepButton } from '../../../ui/controls/icon-button';
import { Touchable } from '../../../ui/controls/touchable';
import { Card } from '../../../ui/layout/card';
import { useIsTextLarge } from '../../../ui/layout/large-text';
import { Row } from '../../../ui/layout/layout';
import { ListRow } from '../../../ui/lists/list-row';
import { useToast } from '../../../ui/overlays/toast';
import { Figure } from '../../../ui/text/figure';
import { Caption } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';
import { CycleRow } from './cycle-row';

interface MeasureProps {
  measure: Measure;
  date: DateKey;
  slot?: Slot;
  entry?: MeasureEntry;
}

function useMeasureLink({ measure, date, slot, entry }: MeasureProps) {
  const t = useMessages();
  const units = useUnits();
  const navigation = useNavigation();
  const chosenDate = useChosenDate(date);

  return {
    name: joinDetails(measureName(measure, t), slot && t.body.slots[slot]),
    figure: entry ? measureParts(measure, entry, t, units) : { value: null },
    spoken: entry ? measureText(measure, entry, t, units) : t.measures.none,
    open: () => navigation.navigate('MeasureEntry', { measure, date: chosenDate, slot, entry }),
  };
}

function Tile(props: MeasureProps) {
  const { name, figure, spoken, open } = useMeasureLink(props);
  const flexBasis = useIsTextLarge() ? '50%' : '33%';

  return (
    <Touchable label={joinSpoken(name, spoken)} onPress={open} style={[styles.tile, { flexBasis }]}>
      <Caption centered>{name}</Caption>
      <Figure {...figure} style={styles.figure} />
    </Touchable>
  );
}

function TallyRow({ amount, ...props }: MeasureProps & { amount: number }) {
  const t = useMessages();
  const units = useUnits();
  const toast = useToast();
  const addToTotal = useAddToTotal();
  const { name, figure, spoken, open } = useMeasureLink(props);
  const { measure, date, entry } = props;

  const goal = goalOf(measure);
  const amountText = measureText(measure, { value: amount, secondValue: null }, t, units);
  const add = (change: number) => addToTotal(measure, date, change).catch(toast.failed);

  return (
    <ListRow
      title={name}
      detail={goal ? t.measures.goalIs(measureText(measure, goal, t, units)) : undefined}
      spoken={spoken}
      figure={<Figure {...figure} />}
      actions={
        <>
          <StepButton
            icon="subtract"
            label={t.measures.takeOff(name, amountText)}
            disabled={!entry}
            onPress={() => add(-amount)}
          />
          <StepButton
            icon="add"
            label={t.measures.add(name, amountText)}
            onPress={() => add(amount)}
          />
        </>
      }
      onPress={open}
    />
  );
}

/** Whatever the user follows besides the weight. It is not there for someone who follows nothing. */
export function MeasuresCard({ log: { date, measures: entries } }: { log: DayLog }) {
  const t = useMessages();
  const today = useToday();
  const { measures, settings } = useSetup();

  const followed = measures.filter(({ isOn }) => isOn);
  if (followed.length === 0 && !settings.followsCycle) return null;
  if (date > today && entries.length === 0) return null;

  const tiles = followed
    .filter(({ tapAmount }) => !tapAmount)
    .flatMap((measure) => {
      const logged = entriesOf(measure.id, entries);
      // Once there is one reading, the other gets a place, so that it is not typed over the first.
      const slots = measure.isTwiceDaily && logged.length > 0 ? SLOTS : [undefined];

      return slots.map((slot) => {
        const entry = logged.find((each) => !slot || each.slot === slot);
        return <Tile key={`${measure.id} ${slot}`} {...{ measure, date, slot, entry }} />;
      });
    });

  return (
    <Card flush role="region" aria-label={t.measures.title}>
      <Row wrap align="stretch" style={styles.tiles}>
        {tiles}
      </Row>
      {followed.map(
        (measure) =>
          measure.tapAmount && (
            <TallyRow
              key={measure.id}
              {...{ measure, date }}
              entry={entriesOf(measure.id, entries)[0]}
              amount={measure.tapAmount}
            />
          ),
      )}
      {settings.followsCycle && <CycleRow date={date} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: space.lg },
  tile: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end', paddingVertical: 6 },
  figure: { textAlign: 'center' },
});
