import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { parseRestoreCode } from '../../core/purchases/purchase-key';
import { useMessages } from '../../i18n/language-context';
import { usePurchases } from '../../queries/purchases';
import { Speech } from '../../ui/characters/speech';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';
import { Notice } from '../../ui/status/notice';
import { usePurchaseRequest } from './use-purchase-request';
import { Waiting } from './waiting';

export function RestorePurchaseScreen() {
  const t = useMessages();
  const leave = useLeave();
  const purchases = usePurchases();
  const attempt = usePurchaseRequest();

  const form = useForm({
    initialValues: { code: '' },
    schema: z.object({
      code: z.string().transform(parseRestoreCode).pipe(z.string(t.premium.malformedCode)),
    }),
    // Only the backend can tell whether the code is good, and the form stays open if it is not.
    confirmSave: ({ code }) =>
      purchases !== null &&
      attempt.run(() => purchases.restore(code), {
        title: t.premium.notRestored,
        body: t.premium.unknownCode,
      }),
    onSave() {
      leave.saved(t.premium.restored);
      return Promise.resolve();
    },
  });

  const notice = purchases ? attempt.failure : t.premium.unavailable;

  return (
    <FormScreen
      title={t.premium.enterCode}
      form={form}
      submitLabel={t.premium.restore}
      summary={attempt.isWaiting ? <Waiting /> : notice && <Notice {...notice} />}
    >
      <Speech mood="curious" text={t.premium.whereIsCode} />
      <Card>
        <TextField
          label={t.premium.code}
          hint={t.premium.codeHint}
          multiline
          style={styles.code}
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="ascii-capable"
          {...form.field('code')}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ code: { height: 'auto' } });
