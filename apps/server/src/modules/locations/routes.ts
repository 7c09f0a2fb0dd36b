import { listLocations } from '@combat/contract';
import { z } from 'zod';

import { createPage, decodeCursor } from '../../database/pagination';
import type { Router } from '../../http/router';
import type { ServerContext } from '../../server-context';
import { searchLocations } from './search';

export function registerLocationRoutes(router: Router, { preparedDatabase }: ServerContext): void {
  router.register(listLocations, async ({ query: { query, cursor, limit } }) => {
    // The matches are few and are ranked in memory, so the cursor is an offset.
    const offset = decodeCursor(cursor, z.int().positive()) ?? 0;
    const locations = await searchLocations(preparedDatabase, query);
    return createPage(locations.slice(offset), limit, () => offset + limit);
  });
}
