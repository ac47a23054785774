import { useNavigation } from '@react-navigation/native';
import { IconDisc } from '../../ui/controls/icon-button';
import type { IconName } from '../../ui/icons/icon';
import { ListRow } from '../../ui/lists/list-row';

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
