import { useState, type ReactElement } from 'react';
import { countAdditions, withReplacements, type ImportPlan } from '../../domain/import/plan/plan';
import { useMessages } from '../../i18n/language-context';
import { useSaveImport } from '../../state/transfer';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useTask } from '../../ui/overlay/use-task';
import { Screen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { useToast } from '../../ui/toast';
import { Additions } from './additions';
import { SkippedList } from './skipped-list';

interface ImportPreviewProps {
  header: ReactElement;
  offered: ImportPlan;
  unusedColumns: readonly string[];
  onImported: () => void;
  onChooseAnother: () => unknown;
  onAnswerAgain?: () => unknown;
}

export function ImportPreview({
  header,
  offered,
  unusedColumns,
  onImported,
  onChooseAnother,
  onAnswerAgain,
}: ImportPreviewProps) {
  const t = useMessages();
  const run = useTask();
  const toast = useToast();
  const saveImport = useSaveImport();

  // Leave to overwrite is given for one plan, and does not pass to the next file's.
  const [approved, setApproved] = useState<ImportPlan | null>(null);
  const plan = approved === offered ? withReplacements(offered) : offered;
  const count = countAdditions(plan);
  const differing = plan.differing.body.length + plan.differing.memos.length;

  const save = () =>
    run(t.transfer.tasks.save, async (onProgress) => {
      await saveImport(plan, onProgress);
      onImported();
      toast.saved(t.transfer.imported(count));
    });

  return (
    <Screen
      header={header}
      footer={
        <>
          {count > 0 && <Button label={t.transfer.importEntries(count)} onPress={save} />}
          <Button label={t.transfer.chooseAnother} emphasis="neutral" onPress={onChooseAnother} />
        </>
      }
    >
      <SkippedList skipped={plan.skipped} unusedColumns={unusedColumns}>
        <Additions plan={plan} />
        {onAnswerAgain && (
          <Button
            label={t.transfer.answerAgain}
            icon="undo"
            emphasis="soft"
            onPress={onAnswerAgain}
          />
        )}
        {differing > 0 && (
          <Card flush>
            <SwitchRow
              title={t.transfer.replace}
              detail={t.transfer.replaceHint(differing)}
              isOn={plan.isReplacing}
              onChange={(isOn) => setApproved(isOn ? offered : null)}
            />
          </Card>
        )}
      </SkippedList>
    </Screen>
  );
}
