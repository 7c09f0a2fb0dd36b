import { afterEach, expect, test, vi } from 'vitest';

import { getDevDatabaseUrl } from './database-server';

afterEach(() => vi.unstubAllEnvs());

test.each(['combat_dev', 'localhost:5432/combat_dev', 'postgres://localhost:5432'])(
  'the error for DATABASE_URL=%s says what to set',
  (databaseUrl) => {
    vi.stubEnv('DATABASE_URL', databaseUrl);

    expect(getDevDatabaseUrl).toThrow('DATABASE_URL=postgres://');
  },
);
