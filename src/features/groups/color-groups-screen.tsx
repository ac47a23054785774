import type { ScreenProps } from '../../app/routes';
import { useMessages } from '../../i18n/language-context';
import { useSetup } from '../../queries/setup';
import { SwatchListScreen } from '../../ui/lists/swatch-list-screen';

export function ColorGroupsScreen({ navigation }: ScreenProps<'ColorGroups'>) {
  const t = useMessages();
  const { groups } = useSetup();

  return (
    <SwatchListScreen
      words={t.colorGroups}
      items={groups}
      describe={(group) => ({ title: group.name })}
      onEdit={(group) => navigation.navigate('ColorGroup', { group })}
    />
  );
}
