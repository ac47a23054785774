import { useRef, useState } from 'react';
import { BackendError } from '../../domain/backend-error';
import { describeFailure } from '../../i18n/describe-failure';
import { useMessages } from '../../i18n/language-context';
import type { NoticeProps } from './notice';

/** Runs one purchase or restore at a time, and keeps what to say if it did not succeed. */
export function useAttempt() {
  const t = useMessages();
  const [isWaiting, setIsWaiting] = useState(false);
  const [failure, setFailure] = useState<NoticeProps | null>(null);
  // The second half of a double tap can arrive before `isWaiting` has been drawn.
  const isRunning = useRef(false);

  const causeOf = (error: unknown) =>
    error instanceof BackendError ? t.premium.unreachable : describeFailure(error, t);

  /** @param notice Shown if the work gives false. If it rejects, the cause replaces the body. */
  async function run(work: () => Promise<boolean>, notice: NoticeProps) {
    if (isRunning.current) return false;

    isRunning.current = true;
    setIsWaiting(true);
    setFailure(null);

    const outcome = await work().then(
      (isDone) => (isDone ? null : notice),
      (error: unknown) => ({ ...notice, body: causeOf(error) }),
    );

    isRunning.current = false;
    setIsWaiting(false);
    setFailure(outcome);
    return outcome === null;
  }

  return { run, isWaiting, failure };
}
