import { failureKindOf, messageOf } from '../core/failures/failure';
import type { Messages } from './translations';

/** Why something failed, in the user's words where the cause is a known one. */
export function describeFailure(error: unknown, t: Messages): string {
  const kind = failureKindOf(error);
  return kind ? t.failures.causes[kind] : t.failures.unexpected(messageOf(error));
}

export const describeFailedSave = (error: unknown, t: Messages) =>
  t.failures.notSaved(describeFailure(error, t));
