import { useState } from 'react';
import type { Answers } from '../../domain/import/outcomes';
import { describeRefusal } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import { usePreviewImport, type ChosenFile, type OpenedFile } from '../../state/transfer';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { useTask } from '../../ui/overlay/use-task';
import { Screen, ScrollBody } from '../../ui/screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { ImportIntro } from './import-intro';
import { ImportPreview } from './import-preview';
import { ImportQuestion } from './import-question';

export function ImportScreen() {
  const t = useMessages();
  const run = useTask();
  const preview = usePreviewImport();
  const [file, setFile] = useState<ChosenFile | null>(null);
  const refusal = file && 'refusal' in file ? describeRefusal(file.refusal, t) : null;
  useAnnouncement(refusal);

  const choose = () =>
    run(t.transfer.tasks.read, async (onProgress) => {
      setFile((await preview.ofPickedFile(onProgress)) ?? file);
    });

  const answer = (opened: OpenedFile, answers: Answers) =>
    run(t.transfer.tasks.read, async (onProgress) => {
      setFile(await preview.withAnswers(opened, answers, onProgress));
    });

  const header = <Header title={t.transfer.import} subtitle={file?.name} />;
  let body = <ImportIntro />;

  if (refusal) body = <EmptyState mood="worried" title={t.transfer.refused} body={refusal} />;

  if (file && 'outcome' in file) {
    const { outcome, answers } = file;

    if (!('about' in outcome)) {
      return (
        <ImportPreview
          header={header}
          offered={outcome}
          unusedColumns={[...new Set(file.sheet.tables.flatMap(({ unused }) => unused))]}
          onImported={() => setFile(null)}
          onChooseAnother={choose}
          onAnswerAgain={Object.keys(answers).length > 0 ? () => answer(file, {}) : undefined}
        />
      );
    }
    body = (
      <ImportQuestion
        key={outcome.about}
        question={outcome}
        onAnswer={(given) => answer(file, { ...answers, ...given })}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={file ? t.transfer.chooseAnother : t.transfer.choose}
          icon="import"
          emphasis={file && !refusal ? 'neutral' : 'primary'}
          onPress={choose}
        />
      }
    >
      <ScrollBody>{body}</ScrollBody>
    </Screen>
  );
}
