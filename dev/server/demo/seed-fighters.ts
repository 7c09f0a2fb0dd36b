import type { DemoSeed } from './demo-seed';

export async function seedFighters(_seed: DemoSeed): Promise<void> {}
