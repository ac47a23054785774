import type { OnProgress } from '../../core/tasks/progress';
import { useOnceAtATime } from '../controls/use-once-at-a-time';
import { useLayer } from './overlay-host';
import { FailureDialog, ProgressDialog } from './task-dialogs';

interface TaskTitles {
  doing: string;
  failed: string;
}

const REDRAW_MS = 100;

/** A phone reads and writes files on the app's own thread, so work pauses for the screen to be drawn. */
function pausingToDraw(drawProgress: (share: number) => void): OnProgress {
  let drawnAtMs = Date.now();

  return async (share) => {
    if (Date.now() - drawnAtMs < REDRAW_MS) return;

    drawProgress(share);
    await new Promise<void>((resume) => setTimeout(resume, 0));
    drawnAtMs = Date.now();
  };
}

/** Runs one long task at a time under a dialog, which shows its progress or why it failed. */
export function useTask() {
  const draw = useLayer();
  const once = useOnceAtATime();

  return ({ doing, failed }: TaskTitles, work: (onProgress: OnProgress) => Promise<void>) =>
    once('task', async () => {
      const close = () => draw(null);
      const drawProgress = (share: number) => draw(<ProgressDialog title={doing} share={share} />);

      drawProgress(0);
      await work(pausingToDraw(drawProgress)).then(close, (error: unknown) =>
        draw(<FailureDialog title={failed} error={error} onClose={close} />),
      );
    });
}
