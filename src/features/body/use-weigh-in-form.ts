import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { BODY_FAT_PCT, looksMistyped } from '../../core/body/body';
import { asStored } from '../../core/units/units';
import { formatTenths } from '../../i18n/format';
import { useMessages } from '../../i18n/language-context';
import { useUnits, useUnitText } from '../../i18n/units-context';
import { figureInput, weightInput } from '../../parts/body/figure-input';
import { usePlace, useSlotNow } from '../../parts/body/use-place';
import { useReadingForm } from '../../parts/body/use-reading-form';
import { useLeaveForDay } from '../../parts/days/use-leave-for-day';
import { useSaveBodyEntry, useWeightsAround } from '../../queries/body';
import { useDayOutline } from '../../queries/days';
import { useToday } from '../../queries/device/clock';
import { useDieter } from '../../queries/setup';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';

/** A hook of its own, so that a keystroke does not build the schemas again. */
function useWeighInFields(shownKg: number) {
  const t = useMessages();
  const units = useUnits();

  const inputs = {
    weightKg: weightInput(units, formatTenths),
    bodyFatPct: figureInput(asStored('%'), BODY_FAT_PCT),
  };
  const weightSchema = inputs.weightKg.schema(t, shownKg);
  const schema = z.object({ weightKg: weightSchema, bodyFatPct: inputs.bodyFatPct.optional(t) });

  return { inputs, weightSchema, schema };
}

export function useWeighInForm(params: ScreenProps<'BodyEntry'>['route']['params']) {
  const t = useMessages();
  const text = useUnitText();
  const today = useToday();
  const slotNow = useSlotNow();
  const confirm = useConfirm();
  const toast = useToast();
  const leaveFor = useLeaveForDay({ staysOnCalendar: true });
  const saveEntry = useSaveBodyEntry();
  const { profile } = useDieter();

  const { openedOn, date, pickDate, pickedSlot, pickSlot, tapped } = usePlace(params);
  const { data: log } = useDayOutline(date);
  const { data: around } = useWeightsAround(date);
  const logged = log?.date === date ? [log.body ?? [], log.laterBody ?? []].flat() : [];

  const usualSlot = date === today ? slotNow : (logged[0]?.slot ?? around?.slot ?? 'morning');
  const slot = pickedSlot ?? tapped?.slot ?? usualSlot;
  const existing = logged.find((entry) => entry.slot === slot);
  const shown = existing ?? tapped ?? { weightKg: profile.weightKg, bodyFatPct: null };

  const { inputs, weightSchema, schema } = useWeighInFields(shown.weightKg);

  const form = useReadingForm({
    existing,
    tapped,
    texts: {
      weightKg: inputs.weightKg.textOf(shown.weightKg),
      bodyFatPct: inputs.bodyFatPct.textOf(shown.bodyFatPct),
    },
    schema,
    describe: ({ weightKg }) => text.weight(weightKg),

    confirmSave: ({ weightKg }) =>
      !looksMistyped(weightKg, [shown, ...logged, ...(around?.weights ?? [])]) ||
      confirm({
        title: t.body.isItRight(text.weight(weightKg)),
        body: t.body.farFrom(text.weight(shown.weightKg)),
        confirmLabel: t.body.saveAnyway,
      }),

    async onSave(figures, changed) {
      await saveEntry({ ...figures, date, slot, id: changed?.id });

      leaveFor(date);
      toast.saved(
        date === openedOn ? t.body.logged : t.common.savedTo(t.dates.day(date)),
        changed && (() => saveEntry(changed).then(() => undefined)),
      );
    },
  });

  /** Of two weigh-ins in one slot, the earlier counts as the morning's. */
  async function keepBoth() {
    if (existing?.slot === 'evening')
      await saveEntry({ ...existing, slot: 'morning' }).catch(toast.failed);
    pickSlot('evening');
  }

  // The BMI follows the weight alone, even while the body fat is half typed.
  const { data: weightKg } = weightSchema.safeParse(form.field('weightKg').value);

  return {
    form,
    inputs,
    existing,
    weightKg,
    date,
    pickDate,
    slot,
    pickSlot,
    keepBoth: logged.length === 1 ? keepBoth : null,
  };
}
