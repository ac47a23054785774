import type { ReactNode } from 'react';
import { Button } from '../controls/button';
import { ButtonRow } from '../controls/button-row';
import { Column } from '../layout/layout';
import { useAnnouncement } from '../status/use-announcement';
import { Text } from '../text/text';
import type { FormControl } from './use-form';

interface SubmitButtonProps {
  form: Pick<FormControl, 'problem' | 'submit'>;
  label: string;
  /** Another way to save, beside the main one. */
  children?: ReactNode;
}

/** Saves the form. When that fails, the reason stays right above the button. */
export function SubmitButton({ form, label, children }: SubmitButtonProps) {
  const { problem } = form;
  useAnnouncement(problem);

  return (
    <Column gap="sm">
      {problem !== null && (
        <Text role="alert" variant="label" color="danger" centered>
          {problem}
        </Text>
      )}
      <ButtonRow>
        {children}
        <Button label={label} onPress={form.submit} />
      </ButtonRow>
    </Column>
  );
}
