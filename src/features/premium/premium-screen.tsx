import { StyleSheet } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { usePurchases } from '../../queries/purchases';
import { useSetup } from '../../queries/setup';
import { Character } from '../../ui/characters/character';
import { Icon } from '../../ui/icons/icon';
import { Card } from '../../ui/layout/card';
import { useIsTextLarge } from '../../ui/layout/large-text';
import { Column, Row } from '../../ui/layout/layout';
import { ScrollScreen } from '../../ui/layout/screen';
import { Notice } from '../../ui/status/notice';
import { useAnnouncement } from '../../ui/status/use-announcement';
import { Caption, Heading, Subtext, Text } from '../../ui/text/text';
import { space } from '../../ui/theme/tokens';
import { Checkout } from './checkout';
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
      <Heading variant="title" centered>
        {title}
      </Heading>
      <Subtext centered>{body}</Subtext>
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
            <Subtext>{t.premium.perks[perk].body}</Subtext>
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
    <ScrollScreen title={t.premium.title} footer={isPremium ? undefined : offer}>
      <Hero isPremium={isPremium} />
      <PerksCard areUnlocked={isPremium} />
      {isPremium && <RestoreCodeCard />}
      {!isPremium && purchases && <Caption centered>{t.premium.noCharge}</Caption>}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
