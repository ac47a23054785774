import { useEffect, useEffectEvent } from 'react';
import { completeHelpings, readCompletedEdition } from '../../core/nutrition/completion-store';
import { ifPossible } from '../../core/safety/store/storage';
import { useServices } from '../device/services-context';
import { useDiary, useRead } from '../live/diary';
import { useSetup } from '../setup';
import { useGetCatalogue } from './catalogue';

/** Runs after an update and after a restore. What fails is tried again at the next launch. */
export function useKeepFiguresComplete() {
  const diary = useDiary();
  const getCatalogue = useGetCatalogue();
  const { edition } = useServices().catalogueFile;
  const { data: completed } = useRead({
    key: ['completedEdition'],
    tables: ['settings'],
    read: readCompletedEdition,
  });
  const isDue = useSetup().dieter !== null && completed !== undefined && completed !== edition;

  const complete = useEffectEvent(async () =>
    completeHelpings(diary, await getCatalogue(), edition),
  );

  useEffect(() => {
    if (isDue) void ifPossible(complete());
  }, [isDue]);
}
