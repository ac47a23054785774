import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { Speech } from '../../ui/character/speech';
import { Text } from '../../ui/text';
import { FactRow } from './fact-row';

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
