import { isBackupDue } from '../../core/backup/backup';
import { prepareBackup, prepareCopy, type Incoming } from '../../core/backup/store/incoming';
import { recover, restore, startAfresh } from '../../core/backup/store/restore';
import { shareBackup } from '../../core/backup/store/write';
import type { SafetyCopy } from '../../core/safety/safety-copy';
import type { OnProgress } from '../../core/tasks/progress';
import { useMessages } from '../../i18n/language-context';
import { useToday } from '../device/clock';
import { useServices } from '../device/services-context';
import { useFileWork, useReopenDiary } from '../live/connection';
import { useDiary, useWrite } from '../live/diary';
import { useDieter, useSetup } from '../setup';

export type { Incoming };

/** When the last backup was made, in words, and whether it is time for another. */
export function useBackupStatus() {
  const t = useMessages();
  const { lastBackupOn } = useSetup().settings;
  const [firstGoal] = useDieter().goals;

  return {
    summary: lastBackupOn ? t.backup.lastBackup(t.dates.dayWithYear(lastBackupOn)) : t.backup.never,
    isDue: isBackupDue(lastBackupOn ?? firstGoal.appliesFrom, useToday()),
  };
}

export function useShareBackup() {
  const diary = useDiary();
  const work = useFileWork();

  return (onProgress: OnProgress) => work((storage) => shareBackup(diary, storage, onProgress));
}

/** Each checks a diary and gets it ready to be restored, without changing the one in use. */
export function usePrepareRestore() {
  const { files } = useServices();
  const work = useFileWork();

  return {
    fromCopy: (copy: SafetyCopy) => work((storage) => prepareCopy(storage, copy)),

    /** `null` if the user picks none. */
    async fromPickedFile(onProgress: OnProgress) {
      const file = await files.pick();
      return file && work((storage) => prepareBackup(storage, file, onProgress));
    },
  };
}

export function useRestore() {
  const work = useFileWork();

  return useWrite((diary, incoming: Incoming, onProgress: OnProgress) =>
    work((storage) => restore(diary, storage, incoming, onProgress)),
  );
}

/** The ways on from a damaged diary. Both set it aside, and open what takes its place. */
export function useRecovery() {
  const work = useFileWork();
  const reopen = useReopenDiary();

  return {
    recover: (incoming: Incoming, onProgress: OnProgress) =>
      work((storage) => recover(storage, incoming, onProgress)).then(reopen),
    startAfresh: () => work(startAfresh).then(reopen),
  };
}
