import { StyleSheet } from 'react-native';
import { BackendError } from '../../../core/failures/backend-error';
import { looksLikeBarcode } from '../../../core/foods/barcode';
import { describeFailedSave } from '../../../i18n/describe-failure';
import { useMessages } from '../../../i18n/language-context';
import { useOnlineLookup } from '../../../queries/food/online-lookup';
import { Chip } from '../../../ui/controls/chip';
import { useAnnouncement } from '../../../ui/status/use-announcement';
import { Text } from '../../../ui/text/text';
import { space } from '../../../ui/theme/tokens';

interface OnlineLookupProps {
  /** Words, or a barcode. */
  query: string;
  onFound: (ids: string[]) => unknown;
}

/** Offers the lookup and tells how it went, in a row that wraps. */
export function OnlineLookup({ query, onFound }: OnlineLookupProps) {
  const t = useMessages();
  const { ask, isPaused, outcome } = useOnlineLookup(query, onFound);
  const { isPending, foundIds, error } = outcome ?? {};

  function describe() {
    if (isPaused) return t.lookup.paused;
    if (isPending) return t.lookup.searching;
    if (error instanceof BackendError) return t.lookup.unavailable;
    if (error) return describeFailedSave(error, t);
    if (foundIds?.length === 0 && looksLikeBarcode(query)) return t.lookup.unknownBarcode;
    return foundIds ? t.lookup.found(foundIds.length) : null;
  }

  const status = describe();
  useAnnouncement(status);

  return (
    <>
      {ask && (status === null || error) && (
        <Chip icon="online" label={t.lookup.search} onPress={ask} />
      )}
      {status !== null && (
        <Text
          role="status"
          variant="caption"
          color={error && !isPaused ? 'danger' : 'muted'}
          style={styles.status}
        >
          {status}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexShrink: 1, padding: space.xs } });
