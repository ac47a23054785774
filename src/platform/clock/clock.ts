export interface Clock {
  now(): Date;
  /** How long the device has been awake since it was switched on. Nobody can set this. */
  uptimeMs(): number;
  /** Present where dates keep the time zone in which the app started. */
  fixedZone?: {
    /** The device has since moved to another. */
    isOutdated(): boolean;
    restartApp(): void;
  };
}
