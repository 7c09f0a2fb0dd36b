import { expect, test } from 'vitest';

import { findDevelopmentSources, listRepositorySources } from './bundle-sources';

test('a fake is found in each bundler’s path style, and a library’s own dev directory is not', () => {
  const sources = [
    '/dev/app/index.ts',
    '../../test/payment-fake.ts',
    '/apps/mobile/index.ts',
    '/node_modules/library/dev/index.js',
  ];

  expect(findDevelopmentSources(listRepositorySources(sources, 'dist/server'))).toEqual([
    'dev/app/index.ts',
    'test/payment-fake.ts',
  ]);
});
