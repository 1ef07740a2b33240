import type { LocalDate } from '@catkin/core/dates';
import type { AlertType } from '@catkin/core/settings';

/** `requestable` is not granted, and the system still allows a prompt. */
export type AlertPermission = 'granted' | 'requestable' | 'denied';

export interface AlertContent {
  /** With the type, it identifies the alert. */
  localDate: LocalDate;
  title: string;
  body: string;
}

/** Local notifications. */
export interface AlertService {
  getPermission(): Promise<AlertPermission>;
  /** Prompts while the permission is `requestable`. */
  requestPermission(): Promise<AlertPermission>;
  /** Replaces the pending alert of the same type and date. A past `at` delivers at once. */
  schedule(type: AlertType, at: Date, content: AlertContent): Promise<void>;
  /** Cancels the pending alert of `localDate`, or all of `type` when the date is omitted. */
  cancel(type: AlertType, localDate?: LocalDate): Promise<void>;
  /** Cancels every pending alert and dismisses every delivered one. */
  clear(): Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (type: AlertType) => void): () => void;
}
