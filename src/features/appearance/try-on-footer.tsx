import { useNavigation } from '@react-navigation/native';
import type { ThemeName } from '../../core/appearance/appearance';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/controls/button';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Text } from '../../ui/text/text';

export function TryOnFooter({ name }: { name: ThemeName }) {
  const t = useMessages();
  const navigation = useNavigation();
  const notice = t.appearance.trying(t.appearance.themes[name]);
  useAnnouncement(notice);

  return (
    <>
      <Text variant="label" centered>
        {notice}
      </Text>
      <Button label={t.premium.seeMore} onPress={() => navigation.navigate('Premium')} />
    </>
  );
}
