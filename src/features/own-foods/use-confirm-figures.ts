import type { Portion } from '../../core/foods/food';
import { doubtAbout } from '../../core/labels/doubts';
import { useMessages } from '../../i18n/language-context';
import { useConfirm } from '../../ui/overlays/confirm';

/** Questions figures that no food can have, before they are saved. */
export function useConfirmFigures() {
  const { doubtTitle, doubts, saveAnyway, checkAgain } = useMessages().label;
  const confirm = useConfirm();

  return ({ portion }: { portion: Portion }) => {
    const doubt = doubtAbout(portion);
    const labels = { confirmLabel: saveAnyway, cancelLabel: checkAgain };

    return doubt === null || confirm({ title: doubtTitle, body: doubts[doubt], ...labels });
  };
}
