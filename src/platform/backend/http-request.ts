import type { z } from 'zod';
import { BackendError } from '../../core/failures/backend-error';

const TIMEOUT_MS = 5000;
const REFUSALS = [401, 429];

/** Aborting is not enough: on Android, Expo's fetch waits for ever for a body that was cut off. */
function withinTimeout<Value>(work: (signal: AbortSignal) => Promise<Value>): Promise<Value> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const timedOut = new Promise<never>((_, reject) => {
    controller.signal.addEventListener('abort', () => reject(new Error('Timed out')));
  });

  return Promise.race([work(controller.signal), timedOut]).finally(() => clearTimeout(timer));
}

/** Gives the backend's reply if all of it comes in time and has the expected shape. */
export async function request<Reply>(
  url: string,
  replySchema: z.ZodType<Reply>,
  init?: RequestInit,
): Promise<Reply> {
  try {
    return await withinTimeout(async (signal) => {
      const response = await fetch(url, { ...init, signal });
      if (response.ok) return replySchema.parse(await response.json());

      throw new BackendError(REFUSALS.includes(response.status) ? 'refused' : 'unavailable');
    });
  } catch (cause) {
    throw cause instanceof BackendError ? cause : new BackendError('unavailable', { cause });
  }
}
