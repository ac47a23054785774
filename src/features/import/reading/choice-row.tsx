import { useState } from 'react';
import { useMessages } from '../../../i18n/language-context';
import { ChipGroup, type ChipGroupProps } from '../../../ui/controls/chip-group';
import { ListRow } from '../../../ui/lists/list-row';
import { Sheet, SheetBody } from '../../../ui/overlays/sheet';

/** Shows what is chosen, and opens the other choices. */
export function ChoiceRow<Value>({ onChange, ...choices }: ChipGroupProps<Value>) {
  const t = useMessages();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choices.options.find(({ value }) => value === choices.value);

  function choose(value: Value) {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <ListRow
        title={choices.label}
        detail={chosen?.label ?? t.import.notChosen}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={choices.label} onClose={() => setIsOpen(false)}>
          <SheetBody>
            <ChipGroup {...choices} onChange={choose} />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
