import { BackendError } from '../../../core/failures/backend-error';
import { describeFailedSave } from '../../../i18n/describe-failure';
import { useMessages } from '../../../i18n/language-context';
import { useOnlineLookup } from '../../../queries/online-lookup';
import { Button } from '../../../ui/controls/button';
import { useAnnouncement } from '../../../ui/status/use-announcement';
import { Text } from '../../../ui/text/text';

/** Offers the lookup and tells how it went. What it finds joins the list above. */
export function OnlineLookup({ words }: { words: string }) {
  const t = useMessages();
  const { ask, isPending, extraCount, error } = useOnlineLookup(words);

  function describe() {
    if (isPending) return t.lookup.searching;
    if (error instanceof BackendError) return t.lookup.unavailable;
    if (error) return describeFailedSave(error, t);
    return extraCount === undefined ? null : t.lookup.found(extraCount);
  }

  const status = describe();
  useAnnouncement(status);

  return (
    <>
      {status !== null && (
        <Text role="status" variant="label" color={error ? 'danger' : 'muted'} centered>
          {status}
        </Text>
      )}
      {ask && (status === null || error) && (
        <Button emphasis="soft" icon="online" label={t.lookup.search} onPress={ask} />
      )}
    </>
  );
}
