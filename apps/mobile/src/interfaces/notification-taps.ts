/** Reports taps on reminders and pushes. */
export interface NotificationTaps {
  /**
   * Calls `listener` with the notification's `data`, once for each tap, including the tap that
   * started the app. Returns the unsubscribe function.
   */
  subscribe(listener: (data: unknown) => void): () => void;
}
