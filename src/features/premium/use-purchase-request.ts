import { useState } from 'react';
import { BackendError } from '../../core/failures/backend-error';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import { useOnReturn } from '../../queries/device/app-state';
import { useOnceAtATime } from '../../ui/controls/use-once-at-a-time';
import type { NoticeProps } from '../../ui/status/notice';

/** Runs one purchase or restore at a time, and keeps what to say if it did not succeed. */
export function usePurchaseRequest() {
  const t = useMessages();
  const once = useOnceAtATime();
  const [isWaiting, setIsWaiting] = useState(false);
  const [failure, setFailure] = useState<NoticeProps | null>(null);
  // Its cause may have passed while the user was away.
  useOnReturn(() => setFailure(null));

  const causeOf = (error: unknown) =>
    error instanceof BackendError ? t.premium.unreachable : describeFailure(error, t);

  async function attempt(work: () => Promise<boolean>, notice: NoticeProps) {
    setIsWaiting(true);
    setFailure(null);

    const outcome = await work().then(
      (isDone) => (isDone ? null : notice),
      (error: unknown) => ({ ...notice, body: causeOf(error) }),
    );

    setIsWaiting(false);
    setFailure(outcome);
    return outcome === null;
  }

  /** @param notice Shown if the work gives false. If it rejects, the cause replaces the body. */
  const run: typeof attempt = async (work, notice) =>
    (await once('attempt', () => attempt(work, notice))) ?? false;

  return { run, isWaiting, failure };
}
