import { isBlank, type DayLog } from '../../core/days/day';
import { useMessages } from '../../i18n/language-context';
import { useDeleteDay, useSetDayIncomplete } from '../../queries/days';
import { Button } from '../../ui/controls/button';
import { SwitchRow } from '../../ui/controls/switch-row';
import { Card } from '../../ui/layout/card';
import { useConfirm } from '../../ui/overlays/confirm';
import { useToast } from '../../ui/overlays/toast';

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
