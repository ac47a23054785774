import { useMessages } from '../../i18n/language-context';
import { usePurchases } from '../../queries/purchases';
import { useSetup } from '../../queries/setup';
import { Header } from '../../ui/layout/header';
import { Screen, ScrollBody } from '../../ui/layout/screen';
import { Text } from '../../ui/text/text';
import { Checkout } from './checkout';
import { Hero } from './hero';
import { Notice } from './notice';
import { PerksCard } from './perks-card';
import { RestoreCodeCard } from './restore-code-card';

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
