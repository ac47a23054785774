import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { IconDisc } from '../../ui/controls/icon-button';
import { Card } from '../../ui/layout/card';
import { ListRow } from '../../ui/lists/list-row';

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
