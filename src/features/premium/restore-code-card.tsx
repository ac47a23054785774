import { useNavigation } from '@react-navigation/native';
import { restoreCodeOf } from '../../core/purchases/purchase-key';
import { useMessages } from '../../i18n/language-context';
import { useServices } from '../../queries/device/services-context';
import { useReceipt } from '../../queries/purchases';
import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { useToast } from '../../ui/overlays/toast';
import { Loaded } from '../../ui/status/loaded';
import { Caption, Heading, Subtext, Text } from '../../ui/text/text';
import { makeStyles } from '../../ui/theme/theme-context';
import { radius, space } from '../../ui/theme/tokens';

function Code({ code }: { code: string }) {
  const t = useMessages();
  const styles = useStyles();
  const toast = useToast();
  const { copyToClipboard } = useServices();
  const copy = () => copyToClipboard(code).then(() => toast.saved(t.premium.copied), toast.failed);

  return (
    <>
      <Text selectable variant="heading" centered style={styles.code}>
        {code.replace(/^(.{19})-/, '$1\n')}
      </Text>
      <Subtext>{t.premium.codeBody}</Subtext>
      <Button label={t.premium.copy} icon="copy" emphasis="soft" onPress={copy} />
    </>
  );
}

/** Android's own backup carries the diary to a new phone, but not the keystore. */
function MissingCode() {
  const t = useMessages();
  const navigation = useNavigation();

  return (
    <>
      <Subtext>{t.premium.codeMissing}</Subtext>
      <Button
        label={t.premium.enterCode}
        emphasis="soft"
        onPress={() => navigation.navigate('RestorePurchase')}
      />
    </>
  );
}

export function RestoreCodeCard() {
  const t = useMessages();
  const receiptQuery = useReceipt();

  return (
    <Card>
      <Heading variant="body">{t.premium.code}</Heading>
      <Loaded query={receiptQuery}>
        {({ key, orderId }) => (
          <>
            {key ? <Code code={restoreCodeOf(key)} /> : <MissingCode />}
            <Caption selectable centered>
              {`${t.premium.orderNumber}\n${orderId ?? ''}`}
            </Caption>
          </>
        )}
      </Loaded>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  code: {
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.well,
    letterSpacing: 1,
  },
}));
