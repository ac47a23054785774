import { useFormik, type FormikValues } from 'formik';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { z } from 'zod';
import { describeFailedSave } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { useToast } from '../overlays/toast';
import { isRefusal } from './schemas';
import { runAsUnfinished } from './unfinished-work';

/** The first invalid field. Each attempt to save makes a new object, so the field is focused again. */
interface Obstacle {
  name: string;
}

/** What a form hands to one of its fields. */
export interface FieldBinding<Value> {
  value: Value;
  error?: string;
  obstacle?: Obstacle;
  onChange: (value: Value) => void;
  onBlur?: () => void;
}

/** The part of a form that is the same whatever its fields are. */
export interface FormControl {
  isDirty: boolean;
  /** Why the last attempt to save failed. */
  problem: string | null;
  submit: () => unknown;
  /** Runs work that ends the form, once. If it fails, the form stays as it was and says why. */
  finishWith: (work: () => Promise<void>) => Promise<void>;
  isFinishing: () => boolean;
}

export interface Form<Values, Output> extends FormControl {
  values: Values;
  /** What would be saved now, or `null` while something is wrong. */
  output: Output | null;
  field: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  change: (changes: Partial<Values>) => void;
  /** Shows these fields' errors, and tells whether they have none. */
  check: (names: readonly (keyof Values & string)[]) => boolean;
}

interface FormOptions<Values, Output> {
  initialValues: Values;
  schema: z.ZodType<Output>;
  /** May ask the user, and call the save off. */
  confirmSave?: (output: Output) => Promise<boolean> | boolean;
  onSave: (output: Output) => Promise<void>;
}

/** Formik, validated by a zod schema that also turns what was typed into what is saved. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  confirmSave,
  onSave,
}: FormOptions<Values, Output>): Form<Values, Output> {
  const t = useMessages();
  const toast = useToast();
  const [failure, setFailure] = useState<string | null>(null);
  const [obstacle, setObstacle] = useState<Obstacle>();
  const leadTo = (name?: string) => setObstacle(name ? { name } : undefined);
  // A ref, because a second press can arrive before the next render.
  const isFinishing = useRef(false);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function finishWith(work: () => Promise<void>) {
    if (isFinishing.current) return;

    isFinishing.current = true;
    setFailure(null);
    await runAsUnfinished(work).catch((error: unknown) => {
      isFinishing.current = false;

      // A form that was closed in the meantime has no place to show it.
      if (isOpen.current) setFailure(describeFailedSave(error, t));
      else toast.failed(error);
    });
  }

  async function save(output: Output) {
    if (!confirmSave || (await confirmSave(output))) await finishWith(() => onSave(output));
  }

  const formik = useFormik({
    initialValues,
    onSubmit: (values) => leadTo(schema.safeParse(values).error?.issues[0]?.path[0]?.toString()),
    // Formik validates a render late. Live errors and output come from parsing below instead.
    validateOnChange: false,
    validateOnBlur: false,
  });

  // These keep their identity, whereas `formik` is new at every render.
  const { values, dirty, setValues, setFieldValue, setFieldTouched, submitForm } = formik;
  const parsed = useMemo(() => schema.safeParse(values), [schema, values]);
  // Saving touches every field, which is no reason to draw a form without errors again.
  const touched = parsed.success ? null : formik.touched;
  const problem = formik.submitCount > 0 && !parsed.success ? t.forms.checkFields : failure;
  const issueOf = (name: string) => parsed.error?.issues.find(({ path }) => path[0] === name);
  const touch = (name: string) => void setFieldTouched(name);

  return {
    values,
    output: parsed.data ?? null,
    isDirty: dirty,
    problem,
    // Formik's submission draws the form three times, so it is kept for showing what is wrong.
    submit: () => (parsed.success ? save(parsed.data) : submitForm()),
    finishWith,
    isFinishing: () => isFinishing.current,

    change: (changes) => void setValues((current) => ({ ...current, ...changes })),

    field(name) {
      const issue = issueOf(name);
      return {
        value: values[name],
        error: issue && (touched?.[name] || isRefusal(issue)) ? issue.message : undefined,
        obstacle: obstacle?.name === name ? obstacle : undefined,
        onChange: (value) => void setFieldValue(name, value),
        onBlur() {
          setObstacle((current) => (current?.name === name ? undefined : current));
          // Leaving a field empty shows no error until the user tries to save.
          if (values[name] !== '') touch(name);
        },
      };
    },

    check(names) {
      names.forEach(touch);
      const name = names.find(issueOf);
      leadTo(name);
      return name === undefined;
    },
  };
}
