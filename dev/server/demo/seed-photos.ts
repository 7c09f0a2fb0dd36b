import type { DemoSeed } from './demo-seed';

export async function seedPhotos(_seed: DemoSeed, _newEventIds: string[]): Promise<void> {}
