import { StyleSheet } from 'react-native';
import { SUBJECTS } from '../../../core/export/subjects';
import { isNew } from '../../../core/import/plan/filing';
import { sum } from '../../../core/numbers/numbers';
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
import { ResultCharts, type ResultChartsProps } from './result-charts';
import type { Tally } from './tally';

const listOf = (kinds: readonly { name: string | null }[]) => ({
  detail: joinDetails(...kinds.map(({ name }) => name)),
  count: kinds.length,
});

interface ResultSummaryProps extends ResultChartsProps {
  tally: Tally;
  /** How many are ticked. */
  count: number;
}

export function ResultSummary({ tally, count, days, weighIns }: ResultSummaryProps) {
  const t = useMessages();
  const doubtful = tally.plan.additions.length - (tally.byDoubt.get(undefined)?.length ?? 0);
  const { periods, groups } = tally.plan;

  const added = SUBJECTS.map((subject) => {
    const own = days.filter(({ bySubject }) => bySubject.has(subject));
    const entries = sum(own.map(({ bySubject }) => bySubject.get(subject)?.length ?? 0));
    const span = spanOf([...own.slice(0, 1), ...own.slice(-1)]);
    const [icon, title] = [SUBJECT_ICONS[subject], t.transfer.subjects[subject]];
    return { icon, title, detail: span ? spanText(span, t) : '', count: entries };
  });
  const made = [
    { icon: 'clock', title: t.periods.title, ...listOf(periods.filter(isNew)) },
    { icon: 'groups', title: t.colorGroups.title, ...listOf(groups.filter(isNew)) },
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
      <ResultCharts days={days} weighIns={weighIns} />
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
