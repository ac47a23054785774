import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { Card } from '../../ui/card';
import { IconDisc } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';

export function CsvCard() {
  const t = useMessages();
  const navigation = useNavigation();

  return (
    <Card flush>
      <ListRow
        title={t.transfer.export}
        detail={t.transfer.exportHint}
        leading={<IconDisc icon="export" emphasis="soft" />}
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        title={t.transfer.import}
        detail={t.transfer.importHint}
        leading={<IconDisc icon="import" emphasis="soft" />}
        onPress={() => navigation.navigate('Import')}
      />
    </Card>
  );
}
