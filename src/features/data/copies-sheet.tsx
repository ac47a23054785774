import { ScrollView } from 'react-native';
import type { SafetyCopy } from '../../domain/safety-copy';
import { useMessages } from '../../i18n/language-context';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/overlay/sheet';
import { describeMoment } from './describe-moment';

interface CopiesSheetProps {
  copies: readonly SafetyCopy[];
  onChoose: (copy: SafetyCopy) => unknown;
  onClose: () => void;
}

export function CopiesSheet({ copies, onChoose, onClose }: CopiesSheetProps) {
  const t = useMessages();
  const subtitle = copies.length > 0 ? t.backup.copiesHint : t.backup.noCopies;

  return (
    <Sheet title={t.backup.copies} subtitle={subtitle} onClose={onClose}>
      <ScrollView>
        {copies.map((copy) => (
          <ListRow
            key={copy.name}
            title={describeMoment(copy.takenAt, t)}
            detail={t.backup.reasons[copy.reason]}
            onPress={() => {
              onClose();
              onChoose(copy);
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
