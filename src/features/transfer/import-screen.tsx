import { useState, type ReactNode } from 'react';
import type { Answers, Refusal } from '../../domain/import/outcomes';
import { describeRefusal } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import { usePreviewImport, type ChosenFile } from '../../state/transfer';
import { Button, type Emphasis } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { DoubleTapShield } from '../../ui/overlay/double-tap-shield';
import { useTask } from '../../ui/overlay/use-task';
import { Screen, ScrollBody } from '../../ui/screen';
import { useUnfinishedWork } from '../../ui/unfinished-work';
import { useAnnouncement } from '../../ui/use-announcement';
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
        <>
          <Button
            label={file ? t.transfer.chooseAnother : t.transfer.choose}
            icon="import"
            emphasis={emphasis}
            onPress={choose}
          />
          <DoubleTapShield />
        </>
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
