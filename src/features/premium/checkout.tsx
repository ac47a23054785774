import { useNavigation } from '@react-navigation/native';
import { useMessages } from '../../i18n/language-context';
import { usePurchaseStatus, type Purchases } from '../../state/purchases';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/overlay/confirm';
import { useToast } from '../../ui/toast';
import { Notice } from './notice';
import { useAttempt } from './use-attempt';
import { Waiting } from './waiting';

export function Checkout({ purchases }: { purchases: Purchases }) {
  const t = useMessages();
  const toast = useToast();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const { data: status } = usePurchaseStatus();
  const { run, isWaiting, failure } = useAttempt();

  const buy = () => purchases.buy(() => confirm(t.premium.question));

  async function restore() {
    if (await purchases.restore()) toast.saved(t.premium.restored);
    else if (navigation.isFocused()) navigation.navigate('RestorePurchase');
    return true;
  }

  function noticeToShow() {
    const isPending = status === 'confirmed' || status === 'unconfirmed';
    if (isPending && failure?.title !== t.premium.notRestored) {
      return { title: t.premium.notCompleted, body: t.premium.pending[status] };
    }
    return failure ?? (status === 'refunded' ? t.premium.refunded : null);
  }

  if (isWaiting) return <Waiting />;

  const notice = noticeToShow();

  return (
    <>
      {notice && <Notice {...notice} />}
      <Button
        label={t.premium.buy}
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
