import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';
import type { FormControl } from './use-form';

/** Saves the form. When that fails, the reason stays right above the button. */
export function SubmitButton({ form, label }: { form: FormControl; label: string }) {
  const { problem } = form;
  useAnnouncement(problem);

  return (
    <Column gap="sm">
      {problem !== null && (
        <Text role="alert" variant="label" color="danger" centered>
          {problem}
        </Text>
      )}
      <Button label={label} onPress={form.submit} />
    </Column>
  );
}
