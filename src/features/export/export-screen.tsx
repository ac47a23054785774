import { useState } from 'react';
import type { Selection } from '../../core/export/selection';
import { CSV_FILES, type CsvFile } from '../../core/export/subjects';
import { useMessages } from '../../i18n/language-context';
import { CyclesSwitch } from '../../parts/export/cycles-switch';
import { SUBJECT_ICONS } from '../../parts/export/subject-icons';
import { useRangeChoice } from '../../parts/export/use-range-choice';
import { useRowCounts, useShareCsv } from '../../queries/data/export';
import { Speech } from '../../ui/characters/speech';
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

/** Most diaries have none of these, and are not shown their empty rows. */
const OPTIONAL_FILES: readonly CsvFile[] = ['measures', 'cycles'];

interface FileRowProps {
  file: CsvFile;
  count: number;
  selection: Selection;
}

function FileRow({ file, count, selection }: FileRowProps) {
  const t = useMessages();
  const toast = useToast();
  const run = useTask();
  const shareCsv = useShareCsv();
  const [icon, title] = [SUBJECT_ICONS[file], t.transfer.subjects[file]];

  const share = () =>
    run(t.transfer.task, async (onProgress) => {
      await shareCsv(file, selection, onProgress);
      toast.saved(t.transfer.exported);
    });

  if (count === 0 && OPTIONAL_FILES.includes(file)) return null;

  return count === 0 ? (
    <FactRow icon={icon} emphasis="neutral" title={title} detail={t.transfer.noEntries} />
  ) : (
    <ListRow
      title={title}
      detail={file === 'totals' ? t.transfer.days(count) : t.transfer.entries(count)}
      leading={<IconDisc icon={icon} emphasis="soft" />}
      trailing={<Icon name="export" color="accentText" />}
      onPress={share}
    />
  );
}

export function ExportScreen() {
  const t = useMessages();
  const { range, chips } = useRangeChoice(['all', 'year', 'quarter', 'month'], 'all');
  const [withCycles, setWithCycles] = useState(false);
  const selection = { range, withCycles };
  const counts = useRowCounts(selection);

  return (
    <ScrollScreen title={t.transfer.export}>
      <Card>
        <Speech mood="happy" text={t.transfer.exportTip} />
        {chips}
        <Caption>{t.transfer.exportNote}</Caption>
      </Card>
      <Loaded query={counts}>
        {(counted) => (
          <Card flush>
            <CyclesSwitch isOn={withCycles} onChange={setWithCycles} />
            {CSV_FILES.map((file) => (
              <FileRow key={file} file={file} count={counted?.[file] ?? 0} selection={selection} />
            ))}
          </Card>
        )}
      </Loaded>
    </ScrollScreen>
  );
}
