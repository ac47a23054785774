import { useMessages } from '../../i18n/language-context';
import { Speech } from '../../ui/characters/speech';
import { Card } from '../../ui/layout/card';
import { FactRow } from '../../ui/lists/fact-row';
import { Text } from '../../ui/text/text';
import { PastImports } from './past-imports';

export function ImportIntro() {
  const t = useMessages();
  const { scales, diaries, own } = t.import.sources;

  return (
    <>
      <Card>
        <Speech mood="happy" text={t.import.tip} />
        <Text variant="caption" color="muted">
          {t.import.note}
        </Text>
      </Card>
      <PastImports />
      <Card flush>
        <FactRow icon="weight" {...scales} />
        <FactRow icon="food" {...diaries} />
        <FactRow icon="table" {...own} />
      </Card>
    </>
  );
}
