import { isBlank, type DayLog } from '../../domain/day';
import { useMessages } from '../../i18n/language-context';
import { useDeleteDay, useSetDayIncomplete } from '../../state/days';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useConfirm } from '../../ui/overlay/confirm';
import { SwitchRow } from '../../ui/switch-row';
import { useToast } from '../../ui/toast';

export function DayOptions({ log }: { log: DayLog }) {
  const { date, foods, isIncomplete } = log;
  const t = useMessages();
  const toast = useToast();
  const confirm = useConfirm();
  const setIncomplete = useSetDayIncomplete();
  const deleteDay = useDeleteDay();
  if (isBlank(log) && !isIncomplete) return null;

  async function askToDelete() {
    const title = t.day.deleteTitle(t.dates.day(date));
    if (!(await confirm({ title, body: t.day.deleteBody, confirmLabel: t.common.delete }))) return;

    await deleteDay(date).then(() => toast.deleted(t.day.deleted), toast.failed);
  }

  return (
    <>
      {(foods.length > 0 || isIncomplete) && (
        <Card flush>
          <SwitchRow
            title={t.day.incomplete}
            detail={t.day.incompleteDetail}
            isOn={isIncomplete}
            onChange={(isOn) => setIncomplete(date, isOn).catch(toast.failed)}
          />
        </Card>
      )}
      <Button emphasis="danger" icon="delete" label={t.day.delete} onPress={askToDelete} />
    </>
  );
}
