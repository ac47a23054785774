import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMessages } from '../../i18n/language-context';
import { periodOptions } from '../../i18n/names';
import { useSetup } from '../../queries/setup';
import { Chip } from '../../ui/controls/chip';
import { ChoiceField } from '../../ui/forms/choice-field';

interface IdFieldProps {
  value: number | null;
  onChange: (id: number | null) => void;
}

export function PeriodField(props: IdFieldProps) {
  const t = useMessages();
  const { periods } = useSetup();

  return <ChoiceField label={t.food.period} options={periodOptions(periods, t)} {...props} />;
}

export function GroupField({ value, onChange }: IdFieldProps) {
  const t = useMessages();
  const navigation = useNavigation();
  const { groups } = useSetup();

  // A group that appears while the form is open was made for this entry.
  const [groupsAtFirst] = useState(groups.length);
  const newGroupId = groups[groupsAtFirst] && groups.at(-1)?.id;
  const chooseGroup = useEffectEvent(onChange);
  useEffect(() => {
    if (newGroupId !== undefined) chooseGroup(newGroupId);
  }, [newGroupId]);

  return (
    <ChoiceField
      label={t.food.group}
      options={[
        { value: null, label: t.food.noGroup },
        ...groups.map(({ id, name, color }) => ({ value: id, label: name, color })),
      ]}
      value={value}
      onChange={onChange}
    >
      <Chip
        icon="add"
        label={t.colorGroups.add}
        onPress={() => navigation.navigate('ColorGroup', {})}
      />
    </ChoiceField>
  );
}
