import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { Character } from '../../ui/characters/character';
import { Icon } from '../../ui/icons/icon';
import { Column, Row } from '../../ui/layout/layout';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';

export function Hero({ isPremium }: { isPremium: boolean }) {
  const t = useMessages();
  const { title, body } = isPremium ? t.premium.owned : t.premium.offer;
  useAnnouncement(isPremium ? title : null);

  return (
    <Column gap="xs" align="center" style={styles.hero}>
      <Row gap="sm">
        <Icon name="premium" color="over" size={20} />
        <Character mood={isPremium ? 'cheering' : 'happy'} size={104} />
        <Icon name="premium" color="accent" size={20} />
      </Row>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      <Text variant="label" color="muted" centered>
        {body}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
