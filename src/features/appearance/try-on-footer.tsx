import { useNavigation } from '@react-navigation/native';
import type { ThemeName } from '../../domain/appearance';
import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/button';
import { DoubleTapShield } from '../../ui/overlay/double-tap-shield';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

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
      <DoubleTapShield />
    </>
  );
}
