import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../icons/icon';
import { ListRow } from '../lists/list-row';
import { IconDisc } from './icon-button';

type Routes = ReactNavigation.RootParamList;

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** A screen that takes no params. */
  to: { [Name in keyof Routes]: Routes[Name] extends undefined ? Name : never }[keyof Routes];
}

export function LinkRow({ icon, to, ...words }: LinkRowProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      {...words}
      leading={<IconDisc icon={icon} emphasis="soft" />}
      onPress={() => navigation.navigate(to)}
    />
  );
}
