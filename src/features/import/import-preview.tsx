import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Addition, ImportPlan } from '../../core/import/plan/plan';
import { sum } from '../../core/numbers/numbers';
import { useMessages } from '../../i18n/language-context';
import { useSaveImport, useUndoImport } from '../../queries/data/import';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Segments } from '../../ui/controls/segments';
import { Header } from '../../ui/layout/header';
import { Screen } from '../../ui/layout/screen';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';
import { space } from '../../ui/theme/tokens';
import { ImportQuestion } from './import-question';
import { ColumnList } from './reading/column-list';
import type { ReadingProps } from './reading/reading-options';
import { ResultList } from './result/result-list';
import { ResultSummary } from './result/result-summary';
import { daysWith, isTaken, type Tally } from './result/tally';

const VIEWS = ['result', 'reading'] as const;

/** The user's ticks hold for one plan only, and not for that of another reading or file. */
function useTicks(plan?: ImportPlan) {
  const [ticks, setTicks] = useState({ plan, turned: new Set<Addition>() });
  if (ticks.plan !== plan) setTicks({ plan, turned: new Set() });

  function setTaken(additions: readonly Addition[], isOn: boolean) {
    const turned = new Set(ticks.turned);
    for (const addition of additions) {
      if (isTaken(addition) === isOn) turned.delete(addition);
      else turned.add(addition);
    }
    setTicks({ plan, turned });
  }

  return { setTaken, turned: ticks.turned };
}

interface ImportPreviewProps extends ReadingProps {
  /** There is none while a question is open. */
  tally?: Tally;
  onChooseAnother: () => unknown;
  onImported: () => void;
}

export function ImportPreview({
  tally,
  onChooseAnother,
  onImported,
  ...reading
}: ImportPreviewProps) {
  const t = useMessages();
  const run = useTask();
  const toast = useToast();
  const saveImport = useSaveImport();
  const undoImport = useUndoImport();
  const [view, setView] = useState<(typeof VIEWS)[number]>('result');

  const { file, onAnswer } = reading;
  const { plan, question } = file.preview;
  const ticks = useTicks(plan);
  const days = tally ? daysWith(tally, ticks.turned) : [];
  const count = sum(days.map(({ taken }) => taken.length));

  const save = (whole: ImportPlan) =>
    run(t.import.tasks.save, async (onProgress) => {
      const additions = days.flatMap(({ taken }) => taken);
      const id = await saveImport(file, { ...whole, additions }, onProgress);
      onImported();
      toast.saved(t.import.imported(count), () => undoImport(id));
    });

  return (
    <Screen
      header={
        <Header
          title={t.import.heading}
          subtitle={file.picked.name}
          trailing={
            <IconButton icon="import" label={t.import.chooseAnother} onPress={onChooseAnother} />
          }
        />
      }
      footer={
        plan && count > 0 ? (
          <Button label={t.import.importEntries(count)} onPress={() => save(plan)} />
        ) : undefined
      }
    >
      <View style={styles.views}>
        <Segments
          label={t.import.view}
          options={VIEWS.map((value) => ({ value, label: t.import.views[value] }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'reading' && <ColumnList {...reading} />}
      {view === 'result' && tally && (
        <ResultList
          tally={tally}
          header={
            <ResultSummary tally={tally} count={count} days={days} weighIns={file.loggedWeighIns} />
          }
          {...ticks}
        />
      )}
      {view === 'result' && question && (
        <ImportQuestion
          question={question}
          onAnswer={onAnswer}
          onSeeColumns={() => setView('reading')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
