import { useMessages } from '../../i18n/language-context';
import { FigureField } from '../../parts/body/figure-field';
import { FieldPairs } from '../../ui/forms/field-pairs';
import type { FieldBinding } from '../../ui/forms/use-form';
import type { ReadingInput } from './reading-input';

interface ReadingFieldsProps {
  label: string;
  hint?: string;
  input: ReadingInput;
  field: (name: 'value' | 'secondValue') => FieldBinding<string>;
  autoFocus?: boolean;
}

/** A measure's figure, or its two. */
export function ReadingFields({
  input: { first, second },
  field,
  autoFocus,
  ...captions
}: ReadingFieldsProps) {
  const t = useMessages();
  const lead = { input: first, autoFocus, ...field('value') };
  if (!second) return <FigureField {...captions} {...lead} />;

  return (
    <FieldPairs>
      <FigureField label={t.measures.upper} {...lead} />
      <FigureField label={t.measures.lower} input={second} {...field('secondValue')} />
    </FieldPairs>
  );
}
