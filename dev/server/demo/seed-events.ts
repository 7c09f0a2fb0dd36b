import type { DemoSeed } from './demo-seed';

export async function seedEvents(_seed: DemoSeed): Promise<string[]> {
  return [];
}
