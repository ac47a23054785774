import { useState } from 'react';
import { slotAt, type Slot } from '../../core/body/body';
import type { DateKey } from '../../core/time/dates';
import { useLoggingDate, useNowMin } from '../../queries/device/clock';
import { useSetup } from '../../queries/setup';

export function useSlotNow() {
  const { dayEndMin } = useSetup().settings;
  return slotAt(useNowMin(), dayEndMin);
}

/** The day and slot that a form saves to. Until the user picks them, they follow the clock. */
export function usePlace<Entry extends { date: DateKey }>(opened: {
  date?: DateKey;
  entry?: Entry;
}) {
  const openedOn = useLoggingDate(opened.date);
  const [pickedDate, pickDate] = useState<DateKey>();
  const [pickedSlot, pickSlot] = useState<Slot>();

  // Left open overnight, the form is no longer about the entry that was tapped.
  const tapped = opened.entry?.date === openedOn ? opened.entry : undefined;

  return { openedOn, tapped, date: pickedDate ?? openedOn, pickDate, pickedSlot, pickSlot };
}
