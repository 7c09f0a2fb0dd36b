import type { DemoSeed } from './demo-seed';

export async function seedPicks(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
