import { useRef } from 'react';
import { z } from 'zod';
import { useMessages } from '../../i18n/language-context';
import { useForm, type FieldBinding } from '../../ui/forms/use-form';
import { useConfirm } from '../../ui/overlays/confirm';

interface ReadingFormOptions<Name extends string, Reading, Entry> {
  /** What the chosen day and slot already hold. */
  existing: Entry | undefined;
  /** The entry from which the form was opened. */
  tapped: Entry | undefined;
  /** What each field shows until something is typed into it. */
  texts: Record<Name, string>;
  schema: z.ZodType<Reading>;
  describe: (reading: Reading) => string;
  confirmSave?: (reading: Reading) => Promise<boolean> | boolean;
  /** @param changed The entry that the reading replaces or moves, if any. */
  onSave: (reading: Reading, changed: Entry | undefined) => Promise<void>;
}

/**
 * The form of a weight or a measure, whose day can change under it. What it would replace is named
 * above Save, and asked about unless it was on show when the user typed.
 */
export function useReadingForm<
  Name extends string,
  Reading,
  Entry extends Reading & { id: number },
>({
  existing,
  tapped,
  texts,
  schema,
  describe,
  confirmSave,
  onSave,
}: ReadingFormOptions<Name, Reading, Entry>) {
  const t = useMessages();
  const confirm = useConfirm();
  const typedOverId = useRef<number>(undefined);

  const replacedBy = (reading: Reading | null) =>
    existing && reading && describe(existing) !== describe(reading) ? describe(existing) : null;

  const withTexts = (typed: Record<string, string | null>) =>
    Object.fromEntries(
      Object.entries<string>(texts).map(([name, text]) => [name, typed[name] ?? text]),
    );

  const form = useForm({
    initialValues: Object.fromEntries<string | null>(
      Object.keys(texts).map((name) => [name, null]),
    ),
    schema: z.preprocess(withTexts, schema),
    async confirmSave(reading) {
      const replaced = existing?.id === typedOverId.current ? null : replacedBy(reading);
      if (replaced === null) return confirmSave?.(reading) ?? true;

      // It shows both figures, so it also stands for any other question about the new one.
      return confirm({
        title: t.body.replaceTitle(replaced, describe(reading)),
        body: t.body.replaceBody,
        confirmLabel: t.body.replace,
      });
    },
    onSave(reading) {
      // Another figure on another day is another reading. Only the same figure is moved there.
      const moved = tapped && describe(tapped) === describe(reading) ? tapped : undefined;
      return onSave(reading, existing ?? moved);
    },
  });

  const field = (name: Name): FieldBinding<string> => ({
    ...form.field(name),
    value: form.values[name] ?? texts[name],
    onChange(text) {
      typedOverId.current = existing?.id;
      form.change({ [name]: text });
    },
  });

  return { ...form, field, replaced: replacedBy(form.output) };
}
