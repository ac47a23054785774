import { useNavigation } from '@react-navigation/native';
import type { IconName } from '../../ui/icon';
import { IconDisc } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';

interface SettingsLinkProps {
  icon: IconName;
  title: string;
  /** How it is set now. */
  detail?: string;
  to:
    | 'Periods'
    | 'Alerts'
    | 'ColorGroups'
    | 'Activities'
    | 'Theme'
    | 'Passcode'
    | 'Data'
    | 'Premium'
    | 'Sources';
}

export function SettingsLink({ icon, to, ...words }: SettingsLinkProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      {...words}
      leading={<IconDisc icon={icon} emphasis="soft" />}
      onPress={() => navigation.navigate(to)}
    />
  );
}
