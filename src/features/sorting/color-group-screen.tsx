import { useState } from 'react';
import { z } from 'zod';
import { GROUP_NAME_MAX_LENGTH } from '../../domain/color-group';
import { freeSwatch, SWATCHES } from '../../domain/swatches';
import { useMessages } from '../../i18n/language-context';
import type { ScreenProps } from '../../routes';
import { useDeleteColorGroup, useSaveColorGroup, useSetup } from '../../state/setup';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { uniqueName } from '../../ui/form/schemas';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { useLeave } from '../../ui/form/use-leave';
import { SwatchField } from './swatch-field';

export function ColorGroupScreen({ route }: ScreenProps<'ColorGroup'>) {
  const { group } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { groups } = useSetup();
  const saveGroup = useSaveColorGroup();
  const deleteGroup = useDeleteColorGroup();

  // As they were on opening, or a new group would clash with itself in the moment after saving.
  const [others] = useState(groups.filter(({ id }) => id !== group?.id));
  const takenNames = others.map(({ name }) => name);

  const form = useForm({
    initialValues: { name: group?.name ?? '', color: group?.color ?? freeSwatch(others) },
    schema: z.object({
      name: uniqueName(GROUP_NAME_MAX_LENGTH, takenNames, t),
      color: z.enum(SWATCHES),
    }),
    async onSave(draft) {
      await saveGroup({ ...draft, id: group?.id });
      leave.saved();
    },
  });

  const deletion = group && {
    question: { title: t.common.deleteTitle(group.name), body: t.colorGroups.deleteBody },
    run: () => deleteGroup(group.id).then(() => leave.deleted(group.name)),
  };

  return (
    <FormScreen
      title={group ? t.colorGroups.edit : t.colorGroups.add}
      form={form}
      deletion={deletion}
    >
      <Card>
        <TextField label={t.common.name} autoFocus={!group} {...form.field('name')} />
        <SwatchField {...form.field('color')} />
      </Card>
    </FormScreen>
  );
}
