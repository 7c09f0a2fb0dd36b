import {
  type Gallery,
  idSchema,
  type Page,
  type PageQuery,
  type Photo,
  type Presenter,
  timestampInputSchema,
} from '@combat/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../../database/connection';
import type { DB } from '../../database/generated-types';
import { selectPage } from '../../database/pagination';
import { createNotFoundError } from '../../http/errors';

type GalleryRow = Omit<Gallery, 'publishedAt'> & { publishedAt: Date };

export function listGalleries(database: Database, query: PageQuery): Promise<Page<GalleryRow>> {
  return selectPage(selectPublishedGalleries(database), query, 'desc', {
    publishedAt: timestampInputSchema,
    id: idSchema,
  });
}

export function getGallery(database: Database, id: string): Promise<GalleryRow> {
  return selectPublishedGalleries(database)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('gallery'));
}

export function listPresenters(database: Database, query: PageQuery): Promise<Page<Presenter>> {
  return selectPage(database.selectFrom('presenters').selectAll(), query, 'asc', {
    name: z.string(),
    id: idSchema,
  });
}

export function getPresenter(database: Database, id: string): Promise<Presenter> {
  return database
    .selectFrom('presenters')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('presenter'));
}

function selectPublishedGalleries(
  database: Database,
): SelectQueryBuilder<DB, 'galleries', GalleryRow> {
  return database
    .selectFrom('galleries')
    .select([
      'id',
      'title',
      'eventId',
      'containsResults',
      'publishedAt',
      sql<Photo[]>`photos`.as('photos'),
      sql<string | null>`photos -> 0 ->> 'url'`.as('coverUrl'),
      sql<number>`jsonb_array_length(photos)`.as('photoCount'),
    ])
    .where('publishedAt', '<=', new Date());
}
