export interface AlertJobPayloads {
  /** Enqueued after any change to an event, its card, its results or its ticket tiers. */
  syncEventAlerts: { eventId: string };
  /** Enqueued when an article that staff marked for a breaking alert is published. */
  sendNewsAlert: { articleId: string };
  /** Enqueued for each winner when staff close a contest. */
  sendPrizeAlert: { userId: string; prizeId: string; prizeTitle: string };
  /** Sends every alert that is due. */
  deliverAlerts: object;
  readPushReceipts: { batchId: number };
  deleteExpiredAlerts: object;
}
