import { intakeKcalOf, type FoodEntry } from '../../core/entries/food-entry';
import { formatKcal } from '../../i18n/format';
import { useSetup } from '../../queries/setup';
import { Row } from '../../ui/layout/layout';
import { Tag } from '../../ui/text/tag';

export function GroupTotals({ entries }: { entries: readonly FoodEntry[] }) {
  const { groups } = useSetup();

  const used = groups
    .map((group) => ({ ...group, members: entries.filter(({ groupId }) => groupId === group.id) }))
    .filter(({ members }) => members.length > 0);
  if (used.length === 0) return null;

  return (
    <Row wrap gap="sm" justify="center">
      {used.map(({ id, name, color, members }) => (
        <Tag key={id} color={color} label={`${name} ${formatKcal(intakeKcalOf(members))}`} />
      ))}
    </Row>
  );
}
