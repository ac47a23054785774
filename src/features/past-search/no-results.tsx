import { useMessages } from '../../i18n/language-context';
import { Button } from '../../ui/controls/button';
import { ScrollBody } from '../../ui/layout/screen';
import { EmptyState } from '../../ui/status/empty-state';
import { useAnnouncement } from '../../ui/status/use-announcement';

interface NoResultsProps {
  hasQuery: boolean;
  /** Given while the dates are narrowed. */
  onSearchAll?: () => void;
}

export function NoResults({ hasQuery, onSearchAll }: NoResultsProps) {
  const t = useMessages().pastSearch;
  useAnnouncement(hasQuery ? t.noneTitle : null);

  return (
    <ScrollBody>
      {hasQuery ? (
        <EmptyState
          isStill
          mood="curious"
          title={t.noneTitle}
          body={onSearchAll ? t.noneInDates : t.noneBody}
        >
          {onSearchAll && <Button emphasis="soft" label={t.searchAll} onPress={onSearchAll} />}
        </EmptyState>
      ) : (
        <EmptyState isStill mood="happy" title={t.introTitle} body={t.introBody} />
      )}
    </ScrollBody>
  );
}
