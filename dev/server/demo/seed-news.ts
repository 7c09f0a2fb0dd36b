import type { DemoSeed } from './demo-seed';

export async function seedNews(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
