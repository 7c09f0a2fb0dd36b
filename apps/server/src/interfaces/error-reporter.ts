export interface ErrorReporter {
  /** Never throws. */
  reportError(error: unknown, tags: { source: string; userId?: string }): void;
}
