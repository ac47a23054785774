import { useState } from 'react';
import { ScrollView } from 'react-native';
import type { SafetyCopy } from '../../core/safety/safety-copy';
import { useMessages } from '../../i18n/language-context';
import { IconDisc } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';
import { Sheet } from '../../ui/overlays/sheet';
import { describeMoment } from './describe-moment';

interface CopiesRowProps {
  copies: readonly SafetyCopy[];
  onChoose: (copy: SafetyCopy) => unknown;
}

/** Opens the list of safety copies. */
export function CopiesRow({ copies, onChoose }: CopiesRowProps) {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = copies.length > 0 ? t.backup.copiesHint : t.backup.noCopies;

  function choose(copy: SafetyCopy) {
    setIsOpen(false);
    onChoose(copy);
  }

  return (
    <>
      <ListRow
        title={t.backup.copies}
        detail={t.backup.copiesHint}
        leading={<IconDisc icon="copy" emphasis="soft" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t.backup.copies} subtitle={subtitle} onClose={() => setIsOpen(false)}>
          <ScrollView>
            {copies.map((copy) => (
              <ListRow
                key={copy.name}
                title={describeMoment(copy.takenAt, t)}
                detail={t.backup.reasons[copy.reason]}
                onPress={() => choose(copy)}
              />
            ))}
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}
