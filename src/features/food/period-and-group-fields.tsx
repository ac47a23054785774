import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { mealtimeIn } from '../../core/periods/mealtime';
import { findPeriod } from '../../core/periods/period';
import { useMessages } from '../../i18n/language-context';
import { periodOptions } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { Chip } from '../../ui/controls/chip';
import { ChoiceField } from '../../ui/forms/choice-field';
import type { EntryForm } from './use-entry-form';

export function PeriodAndGroupFields({ form }: { form: EntryForm }) {
  const t = useMessages();
  const navigation = useNavigation();
  const { periods, groups } = useSetup();
  const { values, change } = form;
  const ownMoment = { date: values.date, timeMin: values.ownTimeMin };

  // A group that appears while the form is open was made for this entry.
  const [groupsAtFirst] = useState(groups.length);
  const newGroupId = groups[groupsAtFirst] && groups.at(-1)?.id;
  const chooseGroup = useEffectEvent((groupId: number) => change({ groupId }));
  useEffect(() => {
    if (newGroupId !== undefined) chooseGroup(newGroupId);
  }, [newGroupId]);

  return (
    <>
      <ChoiceField
        label={t.food.period}
        options={periodOptions(periods, t)}
        value={values.periodId}
        onChange={(id) => change(mealtimeIn(findPeriod(periods, id), ownMoment))}
      />
      <ChoiceField
        label={t.food.group}
        options={[
          { value: null, label: t.food.noGroup },
          ...groups.map(({ id, name, color }) => ({ value: id, label: name, color })),
        ]}
        {...form.field('groupId')}
      >
        <Chip
          icon="add"
          label={t.colorGroups.add}
          onPress={() => navigation.navigate('ColorGroup', {})}
        />
      </ChoiceField>
    </>
  );
}
