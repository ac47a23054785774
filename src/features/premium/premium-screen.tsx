import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { usePurchases } from '../../queries/purchases';
import { useSetup } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { Header } from '../../ui/layout/header';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { Checkout } from './checkout';
import { Notice } from './notice';
import { PerkPicture, PERKS } from './perk-picture';
import { RestoreCodeCard } from './restore-code-card';

function Hero({ isPremium }: { isPremium: boolean }) {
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

function PerksCard({ areUnlocked }: { areUnlocked: boolean }) {
  const t = useMessages();
  const isTextLarge = useIsTextLarge();

  return (
    <Card>
      {PERKS.map((perk) => (
        <Row key={perk} gap="md">
          {!isTextLarge && <PerkPicture perk={perk} />}
          <Column grow>
            <Text bold>{t.premium.perks[perk].title}</Text>
            <Text variant="label" color="muted">
              {t.premium.perks[perk].body}
            </Text>
          </Column>
          {areUnlocked && <Icon name="check" color="within" />}
        </Row>
      ))}
    </Card>
  );
}

export function PremiumScreen() {
  const t = useMessages();
  const { isPremium } = useSetup();
  const purchases = usePurchases();

  const offer = purchases ? (
    <Checkout purchases={purchases} />
  ) : (
    <Notice {...t.premium.unavailable} />
  );

  return (
    <Screen header={<Header title={t.premium.title} />} footer={isPremium ? undefined : offer}>
      <ScrollBody>
        <Hero isPremium={isPremium} />
        <PerksCard areUnlocked={isPremium} />
        {isPremium && <RestoreCodeCard />}
        {!isPremium && purchases && (
          <Text variant="caption" color="muted" centered>
            {t.premium.noCharge}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
