import { useState } from 'react';
import type { Refusal } from '../../core/import/sheet/sheet';
import type { OnProgress } from '../../core/tasks/progress';
import { describeRefusal } from '../../i18n/import-text';
import { useMessages } from '../../i18n/language-context';
import { usePreviewImport, type ChosenFile } from '../../queries/data/import';
import { Button } from '../../ui/controls/button';
import { useUnfinishedWork } from '../../ui/forms/unfinished-work';
import { ScrollScreen } from '../../ui/layout/screen';
import { useTask } from '../../ui/overlays/use-task';
import { EmptyState } from '../../ui/status/empty-state';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { ImportIntro } from './import-intro';
import { ImportPreview } from './import-preview';
import { tallyOf, type Tally } from './result/tally';

function Refused({ refusal }: { refusal: Refusal }) {
  const t = useMessages();
  const cause = describeRefusal(refusal, t);
  useAnnouncement(cause);

  return <EmptyState mood="worried" title={t.import.refused} body={cause} />;
}

export function ImportScreen() {
  const t = useMessages();
  const run = useTask();
  const { pick, open, withAnswers } = usePreviewImport();
  const [{ file, tally }, show] = useState<{ file?: ChosenFile; tally?: Tally }>({});
  useUnfinishedWork(file !== undefined);

  const read = (work: (onProgress: OnProgress) => Promise<ChosenFile | undefined>) =>
    run(t.import.tasks.read, async (onProgress) => {
      const chosen = await work(onProgress);
      const plan = chosen && 'preview' in chosen ? chosen.preview.plan : undefined;
      show({ file: chosen, tally: plan && (await tallyOf(plan, () => onProgress(1))) });
    });

  const choose = () =>
    read(async (onProgress) => {
      const picked = await pick();
      if (!picked) return file;

      // Two large files must not be in memory together.
      show({});
      return open(picked, onProgress);
    });

  if (file && !('cause' in file)) {
    return (
      <ImportPreview
        key={file.picked.name}
        file={file}
        tally={tally}
        onAnswer={(given) =>
          read((onProgress) => withAnswers(file, { ...file.answers, ...given }, onProgress))
        }
        onEncoding={(encoding) => read((onProgress) => open(file.picked, onProgress, encoding))}
        onChooseAnother={choose}
        onImported={() => show({})}
      />
    );
  }

  const label = file ? t.import.chooseAnother : t.import.choose;
  return (
    <ScrollScreen
      title={t.import.heading}
      footer={<Button label={label} icon="import" onPress={choose} />}
    >
      {file ? <Refused refusal={file} /> : <ImportIntro />}
    </ScrollScreen>
  );
}
