import type { DayPeriod } from '../../core/periods/mealtime';

export interface DatedNotification {
  at: Date;
  title: string;
  body: string;
  dayPeriod: DayPeriod;
}

export interface Notifications {
  /** Creates Android's notification channel, without which it does not ask for permission. */
  nameChannel(name: string): Promise<void>;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<void>;
  /** Makes these the only pending ones. */
  schedule(notifications: readonly DatedNotification[]): Promise<void>;
  /** Signals each tap, and also the one that launched the app. Returns the way to stop. */
  onTap(listener: (dayPeriod: DayPeriod) => void): () => void;
  /** Opens the system's setting for exact alarms. `null` where alerts are always on time. */
  openExactTimeSettings: (() => Promise<unknown>) | null;
}
