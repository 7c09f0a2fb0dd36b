/** No method throws, and a report that cannot be sent is dropped silently. */
export interface ErrorReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown, tags: { source: string } & Record<string, string>): void;
}
