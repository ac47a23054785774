import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useMessages } from '../../i18n/language-context';
import { usePurchaseStatus, type Purchases } from '../../queries/purchases';
import { Button } from '../../ui/controls/button';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { Notice } from '../../ui/status/notice';
import { Text } from '../../ui/text/text';
import { usePurchaseRequest } from './use-purchase-request';
import { Waiting } from './waiting';

export function Checkout({ purchases }: { purchases: Purchases }) {
  const t = useMessages();
  const toast = useToast();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { data: status } = usePurchaseStatus();
  const { run, isWaiting, failure } = usePurchaseRequest();

  const buy = () => purchases.buy(() => confirm(t.premium.question));

  async function restore() {
    if (await purchases.restore()) toast.saved(t.premium.restored);
    else if (navigation.isFocused()) navigation.navigate('RestorePurchase');
    return true;
  }

  // An outage may have ended since the app last caught up.
  const catchUp = useEffectEvent(purchases.catchUp);
  useEffect(() => void catchUp(), []);

  if (isWaiting) return <Waiting />;

  // Only an attempt that has just failed can tell why. A pending purchase says nothing of the server.
  const pending = (status === 'confirmed' || status === 'unconfirmed') && t.premium.pending[status];
  const notice =
    failure ??
    (pending ? { title: t.premium.notCompleted } : status === 'refunded' && t.premium.refunded);

  return (
    <>
      {notice && <Notice {...notice}>{pending && <Text variant="caption">{pending}</Text>}</Notice>}
      <Button
        label={status === 'confirmed' ? t.common.retry : t.premium.buy}
        icon="premium"
        onPress={() => run(buy, { title: t.premium.notCompleted })}
      />
      <Button
        label={t.premium.restore}
        emphasis="plain"
        onPress={() => run(restore, { title: t.premium.notRestored })}
      />
    </>
  );
}
