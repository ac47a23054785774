export interface Clock {
  now(): Date;
  /** How long the device has been awake since it was switched on. Nobody can set this. */
  uptimeMs(): number;
  /** Present only on engines whose dates stay in the time zone in which the app started. */
  fixedZone?: {
    /** Whether the device has since moved to another time zone. */
    isOutdated(): boolean;
    restartApp(): void;
  };
}
