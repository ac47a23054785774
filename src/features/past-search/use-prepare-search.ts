import { useEffect } from 'react';
import { foodKindOf } from '../../core/foods/kinds/food-kind';
import { prepareMeanings } from '../../core/past/terms';
import { charactersOf } from '../../core/text/characters';
import { whenIdle } from '../../queries/device/idle';

const SPECIMEN = 'ご飯';

/** Each builds its tables on first use. */
const FIRST_USES = [
  () => prepareMeanings(),
  () => foodKindOf(SPECIMEN),
  () => charactersOf(SPECIMEN),
];

/** Spares the first keystroke the tables by which a query is read and a result is drawn. */
export function usePrepareSearch() {
  useEffect(() => {
    for (const firstUse of FIRST_USES) whenIdle(firstUse);
  }, []);
}
