import type { Coordinates } from '@combat/contract';

/** `unavailable` includes a timeout, and location services that are switched off. */
export type PositionResult =
  { status: 'found'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Asks for the permission if it is undecided. Never rejects. */
  getPosition(): Promise<PositionResult>;
}
