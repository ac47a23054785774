import { useMessages } from '../../i18n/language-context';
import { Speech } from '../../ui/characters/speech';
import { Card } from '../../ui/layout/card';
import { FactRow } from '../../ui/lists/fact-row';
import { Text } from '../../ui/text/text';

export function ImportIntro() {
  const t = useMessages();
  const { scales, diaries, own } = t.transfer.sources;

  return (
    <>
      <Card>
        <Speech mood="happy" text={t.transfer.importTip} />
        <Text variant="caption" color="muted">
          {t.transfer.importNote}
        </Text>
      </Card>
      <Card flush>
        <FactRow icon="weight" {...scales} />
        <FactRow icon="food" {...diaries} />
        <FactRow icon="table" {...own} />
      </Card>
    </>
  );
}
