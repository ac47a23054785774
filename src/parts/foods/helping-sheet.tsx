import type { Helping } from '../../core/entries/food-entry';
import type { Food, Portion } from '../../core/foods/food';
import { useMessages } from '../../i18n/language-context';
import { foodName, sourceText } from '../../i18n/names';
import { SubmitButton } from '../../ui/forms/submit-button';
import { useForm } from '../../ui/forms/use-form';
import { Sheet, SheetBody } from '../../ui/overlays/sheet';
import { ServingFields, servingSchema, servingValues } from './serving-fields';

interface HelpingFormProps {
  helping: Helping;
  portions: readonly Portion[];
  food?: Food | null;
  onDone: (helping: Helping) => void;
}

function HelpingForm({ helping, portions, food, onDone }: HelpingFormProps) {
  const t = useMessages();
  const form = useForm({
    initialValues: servingValues(helping),
    schema: servingSchema(t),
    onSave: (serving) => Promise.resolve({ ...helping, ...serving }).then(onDone),
  });

  return (
    <SheetBody footer={<SubmitButton form={form} label={t.common.done} />}>
      <ServingFields form={form} portions={portions} food={food} />
    </SheetBody>
  );
}

/** Asks how much of a food goes into a dish or a meal. */
export function HelpingSheet({ onClose, ...props }: HelpingFormProps & { onClose: () => void }) {
  const t = useMessages();
  const { food, helping } = props;

  return (
    <Sheet
      title={food ? foodName(food) : helping.name}
      subtitle={food ? sourceText(food, t) : (helping.brand ?? undefined)}
      onClose={onClose}
    >
      <HelpingForm {...props} />
    </Sheet>
  );
}
