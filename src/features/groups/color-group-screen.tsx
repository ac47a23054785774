import { useState } from 'react';
import { z } from 'zod';
import type { ScreenProps } from '../../app/routes';
import { freeSwatch, SWATCHES } from '../../core/appearance/swatches';
import { GROUP_NAME_MAX_LENGTH } from '../../core/groups/color-group';
import { useMessages } from '../../i18n/language-context';
import { useDeleteColorGroup, useSaveColorGroup, useSetup } from '../../queries/setup';
import { SwatchField } from '../../ui/forms/color-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { uniqueName } from '../../ui/forms/schemas';
import { TextField } from '../../ui/forms/text-field';
import { useForm } from '../../ui/forms/use-form';
import { useLeave } from '../../ui/forms/use-leave';
import { Card } from '../../ui/layout/card';

export function ColorGroupScreen({ route }: ScreenProps<'ColorGroup'>) {
  const { group } = route.params;
  const t = useMessages();
  const leave = useLeave();
  const { groups } = useSetup();
  const saveGroup = useSaveColorGroup();
  const deleteGroup = useDeleteColorGroup();

  // The groups as of opening. Otherwise a new one would clash with itself just after saving.
  const [others] = useState(groups.filter(({ id }) => id !== group?.id));
  const takenNames = others.map(({ name }) => name);

  const form = useForm({
    initialValues: { name: group?.name ?? '', color: group?.color ?? freeSwatch(others) },
    schema: z.object({
      name: uniqueName(GROUP_NAME_MAX_LENGTH, takenNames, t),
      color: z.enum(SWATCHES),
    }),
    onSave: (draft) => saveGroup({ ...draft, id: group?.id }).then(() => leave.saved()),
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
