import { useState } from 'react';
import { DAWN_MIN, MIDNIGHT } from '../../core/time/diary-time';
import { atTime, splitTime } from '../../core/time/time-of-day';
import { formatTime } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useSaveSettings, useSetup } from '../../queries/setup';
import { ChipGroup } from '../../ui/controls/chip-group';
import { IconDisc } from '../../ui/controls/icon-button';
import { ListRow } from '../../ui/lists/list-row';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { useToast } from '../../ui/overlays/toast';
import { Subtext } from '../../ui/text/text';

const DAY_ENDS = Array.from({ length: splitTime(DAWN_MIN).hour + 1 }, (_, hour) => atTime(hour, 0));

export function DayEndRow() {
  const { title, hint, midnight } = useMessages().periods.dayEnd;
  const toast = useToast();
  const { settings } = useSetup();
  const saveSettings = useSaveSettings();
  const [isChoosing, setIsChoosing] = useState(false);

  const labelOf = (timeMin: number) => (timeMin === MIDNIGHT ? midnight : formatTime(timeMin));
  const close = () => setIsChoosing(false);

  return (
    <>
      <ListRow
        title={title}
        detail={labelOf(settings.dayEndMin)}
        leading={<IconDisc icon="night" emphasis="soft" />}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={title} onClose={close}>
          <SheetBody>
            <Subtext>{hint}</Subtext>
            <ChipGroup
              label={title}
              options={DAY_ENDS.map((value) => ({ value, label: labelOf(value) }))}
              value={settings.dayEndMin}
              onChange={(dayEndMin) => saveSettings({ dayEndMin }).then(close, toast.failed)}
            />
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
