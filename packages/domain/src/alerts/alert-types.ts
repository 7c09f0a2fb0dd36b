/** The alerts that a fan opts into. */
export const ALERT_TOPICS = ['tuneIn', 'fighterNext', 'results', 'news', 'tickets'] as const;
export type AlertTopic = (typeof ALERT_TOPICS)[number];

export type AlertPreferences = Record<AlertTopic, boolean>;

export const DEFAULT_ALERT_PREFERENCES: AlertPreferences = {
  tuneIn: false,
  fighterNext: false,
  results: false,
  news: false,
  tickets: false,
};

/** Everything that the server pushes. A time change follows a reminder, and a prize a win. */
export type AlertType = AlertTopic | 'timeChange' | 'prize';

/** A reminder is scheduled on the device. Each type is also the id of an Android channel. */
export type NotificationType = AlertType | 'reminder';

export const NOTIFICATION_TYPE_LABELS: Record<NotificationType, string> = {
  tuneIn: 'Tune-in',
  fighterNext: 'Your fighter is next',
  results: 'Results',
  news: 'Breaking news',
  tickets: 'Ticket sales',
  timeChange: 'Time changes',
  prize: 'Prizes',
  reminder: 'Reminders',
};
