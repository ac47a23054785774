import { useState } from 'react';
import { countAdditions, withReplacements, type ImportPlan } from '../../core/import/plan/plan';
import { useMessages } from '../../i18n/language-context';
import { useSaveImport, type OpenedFile } from '../../queries/import';
import { Speech } from '../../ui/characters/speech';
import { Button } from '../../ui/controls/button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { ListRow } from '../../ui/lists/list-row';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';
import { Additions } from './additions';
import { SkippedList } from './skipped-list';

interface ImportPreviewProps {
  file: OpenedFile;
  offered: ImportPlan;
  onImported: () => void;
  onChooseAnother: () => unknown;
  onAnswerAgain: () => unknown;
}

export function ImportPreview({
  file,
  offered,
  onImported,
  onChooseAnother,
  onAnswerAgain,
}: ImportPreviewProps) {
  const t = useMessages();
  const run = useTask();
  const toast = useToast();
  const saveImport = useSaveImport();

  // The user's consent to overwrite holds for this plan only, and not for the next file's.
  const [approved, setApproved] = useState<ImportPlan | null>(null);
  const plan = approved === offered ? withReplacements(offered) : offered;
  const count = countAdditions(plan);
  const differing = plan.differing.body.length + plan.differing.memos.length;
  const hasAnswers = Object.keys(file.answers).length > 0;
  const unusedColumns = [...new Set(file.sheet.tables.flatMap(({ unused }) => unused))];

  const save = () =>
    run(t.transfer.tasks.save, async (onProgress) => {
      await saveImport(plan, onProgress);
      onImported();
      toast.saved(t.transfer.imported(count));
    });

  return (
    <Screen
      header={<Header title={t.transfer.import} />}
      footer={
        count > 0 ? <Button label={t.transfer.importEntries(count)} onPress={save} /> : undefined
      }
    >
      <SkippedList skipped={plan.skipped} unusedColumns={unusedColumns}>
        <Card>
          <Speech
            mood={count > 0 ? 'happy' : 'calm'}
            text={count > 0 ? t.transfer.found(count, plan.skipped.length) : t.transfer.nothingNew}
          />
        </Card>
        <Card flush>
          <ListRow title={t.transfer.chooseAnother} detail={file.name} onPress={onChooseAnother} />
          {hasAnswers && <ListRow title={t.transfer.answerAgain} onPress={onAnswerAgain} />}
          {differing > 0 && (
            <SwitchRow
              title={t.transfer.replace}
              detail={t.transfer.replaceHint(differing)}
              isOn={plan.isReplacing}
              onChange={(isOn) => setApproved(isOn ? offered : null)}
            />
          )}
        </Card>
        {count > 0 && <Additions plan={plan} />}
      </SkippedList>
    </Screen>
  );
}
