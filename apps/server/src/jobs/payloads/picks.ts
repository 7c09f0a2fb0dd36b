export interface PickJobPayloads {
  /** Enqueued after any change to an event, its card or its results. */
  scoreEvent: { eventId: string };
}
