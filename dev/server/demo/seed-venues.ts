import type { DemoSeed } from './demo-seed';

export async function seedVenues(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
