import { useState, type ReactNode } from 'react';
import type { Answers, Refusal } from '../../core/import/outcomes';
import { describeRefusal } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import { usePreviewImport, type ChosenFile } from '../../queries/import';
import { Button, type Emphasis } from '../../ui/controls/button';
import { useUnfinishedWork } from '../../ui/forms/unfinished-work';
import { Header } from '../../ui/layout/header';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { useTask } from '../../ui/overlays/use-task';
import { EmptyState } from '../../ui/status/empty-state';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { ImportIntro } from './import-intro';
import { ImportPreview } from './import-preview';
import { ImportQuestion } from './import-question';

function Refused({ refusal }: { refusal: Refusal }) {
  const t = useMessages();
  const cause = describeRefusal(refusal, t);
  useAnnouncement(cause);

  return <EmptyState mood="worried" title={t.transfer.refused} body={cause} />;
}

export function ImportScreen() {
  const t = useMessages();
  const run = useTask();
  const preview = usePreviewImport();
  const [file, setFile] = useState<ChosenFile | null>(null);
  useUnfinishedWork(file !== null);

  const choose = () =>
    run(t.transfer.tasks.read, async (onProgress) => {
      setFile((await preview.ofPickedFile(onProgress)) ?? file);
    });

  const step = (body: ReactNode, emphasis?: Emphasis) => (
    <Screen
      header={<Header title={t.transfer.import} />}
      footer={
        <Button
          label={file ? t.transfer.chooseAnother : t.transfer.choose}
          icon="import"
          emphasis={emphasis}
          onPress={choose}
        />
      }
    >
      <ScrollBody>{body}</ScrollBody>
    </Screen>
  );

  if (!file) return step(<ImportIntro />);
  if ('refusal' in file) return step(<Refused refusal={file.refusal} />);

  const { outcome } = file;
  const answer = (answers: Answers) =>
    run(t.transfer.tasks.read, async (onProgress) => {
      setFile(await preview.withAnswers(file, answers, onProgress));
    });

  if ('about' in outcome) {
    const onAnswer = (given: Answers) => answer({ ...file.answers, ...given });
    return step(
      <ImportQuestion key={outcome.about} question={outcome} onAnswer={onAnswer} />,
      'neutral',
    );
  }

  return (
    <ImportPreview
      file={file}
      offered={outcome}
      onImported={() => setFile(null)}
      onChooseAnother={choose}
      onAnswerAgain={() => answer({})}
    />
  );
}
