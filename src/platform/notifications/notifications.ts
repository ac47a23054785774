import type { DayPeriod } from '../../core/periods/mealtime';

export interface DatedNotification {
  at: Date;
  title: string;
  body: string;
  dayPeriod: DayPeriod;
}

export interface Notifications {
  /** Makes the category under which Android lists them. It asks no permission until there is one. */
  nameChannel(name: string): Promise<void>;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** Makes these the only pending ones. */
  schedule(notifications: readonly DatedNotification[]): Promise<void>;
  /** Signals each tap, and also the one that launched the app. Returns the way to stop. */
  onTap(listener: (dayPeriod: DayPeriod) => void): () => void;
  /** Where the user lets them come on the minute. `null` where they always do. */
  openExactTimeSettings: (() => Promise<unknown>) | null;
}
