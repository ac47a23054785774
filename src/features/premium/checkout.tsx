import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { usePurchaseStatus, type Purchases } from '../../queries/purchases';
import { Button } from '../../ui/controls/button';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';
import { Notice } from '../../ui/status/notice';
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

  if (isWaiting) return <Waiting />;

  const notice =
    status === 'confirmed' || status === 'unconfirmed'
      ? { title: t.premium.notCompleted, body: t.premium.pending[status] }
      : (failure ?? (status === 'refunded' && t.premium.refunded));

  return (
    <>
      {notice && <Notice {...notice} />}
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
