import { useState } from 'react';
import type { SafetyCopy } from '../../core/safety/safety-copy';
import type { OnProgress } from '../../core/tasks/progress';
import { useMessages } from '../../i18n/language-context';
import { usePrepareRestore, type Incoming } from '../../queries/data/backups';
import { useToast } from '../../ui/overlays/toast';
import { useTask } from '../../ui/overlays/use-task';
import { PreviewSheet } from './preview-sheet';

type Restore = (incoming: Incoming, onProgress: OnProgress) => Promise<void>;

/** Check, preview, restore. The caller starts with a file or a copy, and renders `preview`. */
export function useRestoreSteps(restore: Restore, warning?: string) {
  const t = useMessages();
  const toast = useToast();
  const run = useTask();
  const prepare = usePrepareRestore();
  const [incoming, setIncoming] = useState<Incoming | null>(null);

  const accept = (accepted: Incoming) =>
    run(t.backup.tasks.restore, async (onProgress) => {
      setIncoming(null);
      await restore(accepted, onProgress);
      toast.saved(t.backup.restored);
    });

  return {
    fromFile: () =>
      run(t.backup.tasks.check, (onProgress) =>
        prepare.fromPickedFile(onProgress).then(setIncoming),
      ),
    fromCopy: (copy: SafetyCopy) =>
      run(t.backup.tasks.check, () => prepare.fromCopy(copy).then(setIncoming)),
    preview: incoming && (
      <PreviewSheet
        incoming={incoming}
        warning={warning}
        onRestore={() => accept(incoming)}
        onClose={() => setIncoming(null)}
      />
    ),
  };
}
