import type { z } from 'zod';
import { BackendError } from '../../domain/backend-error';

const TIMEOUT_MS = 5000;
const REFUSALS = [401, 429];

/** Gives the backend's reply if all of it comes in time and has the expected shape. */
export async function request<Reply>(
  url: string,
  replySchema: z.ZodType<Reply>,
  init?: RequestInit,
): Promise<Reply> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  let response: Response;

  try {
    response = await fetch(url, { ...init, signal: timeout.signal });
    if (response.ok) return replySchema.parse(await response.json());
  } catch (cause) {
    throw new BackendError('unavailable', { cause });
  } finally {
    clearTimeout(timer);
  }
  throw new BackendError(REFUSALS.includes(response.status) ? 'refused' : 'unavailable');
}
