import type { DemoSeed } from './demo-seed';

export async function seedTickets(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
