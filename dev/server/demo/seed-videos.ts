import type { DemoSeed } from './demo-seed';

export async function seedVideos(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
