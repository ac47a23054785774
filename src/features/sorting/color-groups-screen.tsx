import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useSetup } from '../../state/setup';
import { SwatchListScreen } from './swatch-list-screen';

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
