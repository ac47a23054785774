/** `refused` is a 401 or 429. Anything else, a slow or malformed reply included, is `unavailable`. */
export class BackendError extends Error {
  constructor(
    readonly kind: 'refused' | 'unavailable',
    options?: ErrorOptions,
  ) {
    super(`The backend request failed: ${kind}`, options);
  }
}
