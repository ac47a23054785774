import { StyleSheet } from 'react-native';
import { SUBJECTS } from '../../../core/export/subjects';
import { newKindsOf, type ImportPlan } from '../../../core/import/plan/plan';
import { groupBy } from '../../../core/numbers/group-by';
import { spanOf } from '../../../core/time/dates';
import { formatNumber, joinDetails } from '../../../i18n/format';
import { useMessages } from '../../../i18n/language-context';
import { spanText } from '../../../i18n/names';
import { SUBJECT_ICONS } from '../../../parts/export/subject-icons';
import { Speech } from '../../../ui/characters/speech';
import { Card } from '../../../ui/layout/card';
import { Column } from '../../../ui/layout/layout';
import { FactRow } from '../../../ui/lists/fact-row';
import { CARD_GAP } from '../../../ui/theme/tokens';
import { ResultCharts } from './result-charts';

const listOf = (kinds: readonly { name: string | null }[]) => ({
  detail: joinDetails(...kinds.map(({ name }) => name)),
  count: kinds.length,
});

export function ResultSummary({ plan, doubtful }: { plan: ImportPlan; doubtful: number }) {
  const t = useMessages();
  const count = plan.additions.length;
  const { periods, groups } = newKindsOf(plan);

  const bySubject = groupBy(plan.additions, ({ subject }) => subject);
  const added = SUBJECTS.map((subject) => {
    const entries = bySubject.get(subject) ?? [];
    const span = spanOf([entries[0], entries.at(-1)].flatMap((end) => end?.entry ?? []));
    const [icon, title] = [SUBJECT_ICONS[subject], t.transfer.subjects[subject]];
    return { icon, title, detail: span ? spanText(span, t) : '', count: entries.length };
  });
  const made = [
    { icon: 'clock', title: t.periods.title, ...listOf(periods) },
    { icon: 'groups', title: t.colorGroups.title, ...listOf(groups) },
  ] as const;

  return (
    <Column style={styles.summary}>
      <Card>
        <Speech
          mood={count > 0 && doubtful === 0 ? 'happy' : 'curious'}
          text={count > 0 ? t.import.found(count, doubtful) : t.import.nothingNew}
        />
      </Card>
      {count > 0 && (
        <Card flush>
          {[...added, ...made]
            .filter((row) => row.count > 0)
            .map(({ count: figure, ...row }) => (
              <FactRow key={row.title} {...row} figure={formatNumber(figure)} />
            ))}
        </Card>
      )}
      <ResultCharts plan={plan} />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
