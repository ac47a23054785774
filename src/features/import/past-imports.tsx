import { dateKeyOf } from '../../core/time/dates';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { usePastImports, useUndoImport, type PastImport } from '../../queries/data/import';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';
import { SectionTitle } from '../../ui/lists/section-title';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';

export function PastImports() {
  const t = useMessages();
  const confirm = useConfirm();
  const run = useTask();
  const toast = useToast();
  const undoImport = useUndoImport();
  const imports = usePastImports().data ?? [];
  if (imports.length === 0) return null;

  async function undo({ id, fileName }: PastImport) {
    if (!(await confirm(t.import.undoQuestion(fileName)))) return;

    await run(t.import.tasks.undo, async () => {
      await undoImport(id);
      toast.deleted(t.import.undone);
    });
  }

  return (
    <>
      <SectionTitle>{t.import.past}</SectionTitle>
      <Card flush>
        {imports.map((past) => (
          <ListRow
            key={past.id}
            title={past.fileName}
            detail={joinDetails(
              t.dates.dayWithYear(dateKeyOf(new Date(past.importedAt))),
              t.transfer.entries(past.entryCount),
            )}
            spoken={t.import.undo}
            trailing={<Icon name="undo" color="accentText" />}
            onPress={() => undo(past)}
          />
        ))}
      </Card>
    </>
  );
}
