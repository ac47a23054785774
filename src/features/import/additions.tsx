import { burnedKcal } from '../../core/exercise/exercise';
import { SUBJECTS, type Subject } from '../../core/export/subjects';
import { kcalOf } from '../../core/foods/serving';
import { spanOf, type ImportPlan } from '../../core/import/plan/plan';
import { formatKcal, formatNumber, formatTenths, joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { spanText } from '../../i18n/names';
import type { Messages } from '../../i18n/translations';
import { SUBJECT_ICONS } from '../../parts/export/subject-icons';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/layout';
import { FactRow } from '../../ui/lists/fact-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

/** Enough to see that the dates, the unit and the letters were read rightly. */
const SAMPLES = 3;

type Describers = {
  [Kind in Subject]: (
    entry: ImportPlan[Kind][number],
    t: Messages,
  ) => [text: string, figure?: string];
};

const DESCRIBE: Describers = {
  food: (entry) => [entry.name, formatKcal(kcalOf(entry))],
  exercise: (entry) => [entry.name, formatKcal(burnedKcal(entry))],
  body: ({ weightKg, bodyFatPct }) => [
    bodyFatPct === null ? '' : `${formatTenths(bodyFatPct)}%`,
    `${formatTenths(weightKg)} kg`,
  ],
  memos: ({ text, icons }, t) => [
    joinDetails(text, ...icons.map((icon) => t.memo.iconNames[icon])),
  ],
};

interface AddedProps<Kind extends Subject> {
  subject: Kind;
  entries: readonly ImportPlan[Kind][number][];
}

function Added<Kind extends Subject>({ subject, entries }: AddedProps<Kind>) {
  const t = useMessages();
  const styles = useStyles();
  const span = spanOf(entries);
  if (!span) return null;

  return (
    <Card flush>
      <FactRow
        icon={SUBJECT_ICONS[subject]}
        title={t.transfer.subjects[subject]}
        detail={spanText(span, t)}
        figure={formatNumber(entries.length)}
      />
      <Column gap="xs" style={styles.samples}>
        {entries.slice(0, SAMPLES).map((entry, index) => {
          const [text, figure] = DESCRIBE[subject](entry, t);

          return (
            <Row key={index} accessible gap="sm">
              <Text variant="caption" color="muted">
                {t.dates.monthAndDay(entry.date)}
              </Text>
              <Column grow>
                <Text variant="label" numberOfLines={1}>
                  {text}
                </Text>
              </Column>
              <Text variant="label">{figure}</Text>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

export function Additions({ plan }: { plan: ImportPlan }) {
  const t = useMessages();
  const made = [
    { icon: 'clock', title: t.periods.title, records: plan.periods },
    { icon: 'groups', title: t.colorGroups.title, records: plan.groups },
  ] as const;

  return (
    <>
      <SectionTitle>{t.transfer.toAdd}</SectionTitle>
      {SUBJECTS.map((subject) => (
        <Added key={subject} subject={subject} entries={plan[subject]} />
      ))}
      {made
        .filter(({ records }) => records.length > 0)
        .map(({ records, ...row }) => (
          <Card key={row.icon} flush>
            <FactRow
              {...row}
              detail={joinDetails(...records.map(({ name }) => name))}
              figure={formatNumber(records.length)}
            />
          </Card>
        ))}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  samples: {
    marginHorizontal: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
