import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMessages } from '../../i18n/language-context';
import { IconButton } from '../controls/icon-button';
import { Header } from '../layout/header';
import { useConfirm, type Question } from '../overlays/confirm';
import { FormLayout } from './form-layout';
import { SubmitButton } from './submit-button';
import type { FormControl } from './use-form';

interface Deletion {
  /** Asked first. Left out where the deletion can be undone. */
  question?: Omit<Question, 'confirmLabel'>;
  run: () => Promise<void>;
}

interface FormScreenProps {
  title: string;
  subtitle?: string;
  form: FormControl;
  /** Save, unless given. */
  submitLabel?: string;
  deletion?: Deletion;
  /** Stays in view above the Save button. */
  summary?: ReactNode;
  children: ReactNode;
}

/** A form that fills the screen. It asks before anything typed into it is thrown away. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  deletion,
  summary,
  children,
}: FormScreenProps) {
  const t = useMessages();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function leave(action: NavigationAction) {
    const { discardTitle: title, discardBody: body, discard: confirmLabel } = t.forms;
    if (form.isFinishing() || (await confirm({ title, body, confirmLabel }))) {
      navigation.dispatch(action);
    }
  }
  usePreventRemove(form.isDirty, ({ data }) => void leave(data.action));

  async function remove({ question, run }: Deletion) {
    if (!question || (await confirm({ ...question, confirmLabel: t.common.delete }))) {
      await form.finishWith(run);
    }
  }

  const deleteButton = deletion && (
    <IconButton
      icon="delete"
      emphasis="danger"
      label={t.common.delete}
      onPress={() => remove(deletion)}
    />
  );

  return (
    <FormLayout
      header={<Header title={title} subtitle={subtitle} trailing={deleteButton} />}
      footer={
        <>
          {summary}
          <SubmitButton form={form} label={submitLabel ?? t.common.save} />
        </>
      }
    >
      {children}
    </FormLayout>
  );
}
