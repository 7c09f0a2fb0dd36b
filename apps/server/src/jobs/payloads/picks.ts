export interface PickJobPayloads {
  /** Enqueued after any change to an event, its card or its results, and for its next lock time. */
  scoreEvent: { eventId: string };
  /** Enqueued when a season is created, changed or deleted. */
  scoreSeason: { seasonId: string };
  sendPrizeEmail: { prizeId: string };
}
