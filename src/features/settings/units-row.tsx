import { useState } from 'react';
import { joinDetails } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnits } from '../../i18n/units-context';
import { UnitsSheet } from '../../parts/body/units-sheet';
import { IconDisc } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';

export function UnitsRow() {
  const words = useMessages().body.units;
  const { weight, length } = useUnits();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        title={words.title}
        detail={joinDetails(words[weight], words[length])}
        leading={<IconDisc icon="weight" emphasis="soft" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <UnitsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
