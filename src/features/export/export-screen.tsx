import { useState } from 'react';
import { SUBJECTS, type Subject } from '../../core/export/subjects';
import { ALL_DATES, monthsAfter, type DateRange } from '../../core/time/dates';
import { useMessages } from '../../i18n/language-context';
import { SUBJECT_ICONS } from '../../parts/export/subject-icons';
import { useToday } from '../../queries/device/clock';
import { useEntryCounts, useShareCsv } from '../../queries/export';
import { Speech } from '../../ui/characters/speech';
import { ChipGroup } from '../../ui/controls/chip-group';
import { IconDisc } from '../../ui/controls/icon-button';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { ScrollScreen } from '../../ui/layout/screen';
import { FactRow } from '../../ui/lists/fact-row';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';
import { Loaded } from '../../ui/status/loaded';
import { Caption } from '../../ui/text/text';

const RANGES = ['all', 'year', 'quarter', 'month'] as const;
const MONTHS_IN = { year: 12, quarter: 3, month: 1 };

interface SubjectRowProps {
  subject: Subject;
  count: number;
  range: DateRange;
}

function SubjectRow({ subject, count, range }: SubjectRowProps) {
  const t = useMessages();
  const toast = useToast();
  const run = useTask();
  const shareCsv = useShareCsv();
  const [icon, title] = [SUBJECT_ICONS[subject], t.transfer.subjects[subject]];

  const share = () =>
    run(t.transfer.tasks.export, async (onProgress) => {
      await shareCsv(subject, range, onProgress);
      toast.saved(t.transfer.exported);
    });

  return count === 0 ? (
    <FactRow icon={icon} emphasis="neutral" title={title} detail={t.transfer.noEntries} />
  ) : (
    <ListRow
      title={title}
      detail={t.transfer.entries(count)}
      leading={<IconDisc icon={icon} emphasis="soft" />}
      trailing={<Icon name="export" color="accentText" />}
      onPress={share}
    />
  );
}

export function ExportScreen() {
  const t = useMessages();
  const today = useToday();
  const [span, setSpan] = useState<(typeof RANGES)[number]>('all');
  const range =
    span === 'all' ? ALL_DATES : { from: monthsAfter(today, -MONTHS_IN[span]), to: today };
  const counts = useEntryCounts(range);

  return (
    <ScrollScreen title={t.transfer.export}>
      <Card>
        <Speech mood="happy" text={t.transfer.exportTip} />
        <ChipGroup
          label={t.transfer.range}
          options={RANGES.map((value) => ({ value, label: t.transfer.ranges[value] }))}
          value={span}
          onChange={setSpan}
        />
        <Caption>{t.transfer.exportNote}</Caption>
      </Card>
      <Loaded query={counts}>
        {(counted) => (
          <Card flush>
            {SUBJECTS.map((subject) => (
              <SubjectRow
                key={subject}
                subject={subject}
                count={counted?.[subject] ?? 0}
                range={range}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
