export interface Clock {
  now(): Date;
  /** How long the device has been awake since it was switched on. Nobody can set this. */
  uptimeMs(): number;
}
