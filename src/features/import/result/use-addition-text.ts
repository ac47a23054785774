import { burnedKcal } from '../../../core/exercise/exercise';
import type { Subject } from '../../../core/export/subjects';
import { kcalOf } from '../../../core/foods/serving';
import type { Addition, ImportPlan, NewEntry } from '../../../core/import/plan/plan';
import { formatKcal, formatTenths, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { measureName, measureText } from '../../../i18n/measure-text';
import { unitText } from '../../../i18n/unit-text';
import { useSetup } from '../../../queries/setup';

/** An entry in a few words, after the one that it would overwrite. */
export function useAdditionText({ measures }: ImportPlan) {
  const t = useMessages();
  const { units } = useSetup().settings;
  const { slots, marks } = t.transfer.csv;

  const texts: { [Kind in Subject]: (entry: NewEntry<Kind>) => string } = {
    food: (entry) => joinDetails(entry.name, formatKcal(kcalOf(entry))),
    exercise: (entry) => joinDetails(entry.name, formatKcal(-burnedKcal(entry))),
    body: ({ slot, weightKg, bodyFatPct }) =>
      joinDetails(
        unitText(units).weight(weightKg),
        bodyFatPct !== null && `${formatTenths(bodyFatPct)}%`,
        slot === 'evening' && slots.evening,
      ),
    measures(entry) {
      const measure = measures.find(({ id }) => id === entry.measureId);
      const text = measure && `${measureName(measure, t)} ${measureText(measure, entry, t, units)}`;
      return joinDetails(text, slots[entry.slot]);
    },
    cycles: ({ mark }) => joinDetails(t.transfer.subjects.cycles, marks[mark]),
    memos: ({ text, icons }) => joinDetails(text, ...icons.map((icon) => t.memo.iconNames[icon])),
  };

  return <Kind extends Subject>({ subject, entry, replaces }: Addition<Kind>) => {
    const text = texts[subject](entry);
    return replaces && subject !== 'memos' ? `${texts[subject](replaces)} → ${text}` : text;
  };
}
