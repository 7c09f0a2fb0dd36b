import { idSchema } from '@combat/contract';
import { brand, getImageVariantUrl } from '@combat/domain';

import type { Database } from '../../database/connection';
import { html } from '../../http/html';
import type { ServerContext } from '../../server-context';
import { findPublishedArticle } from '../news';

interface LinkPreview {
  title: string;
  imageUrl: string | null;
}

/** Adds Open Graph tags to the page of an article or event; link crawlers run no JavaScript. */
export async function addLinkPreview(
  { database, config, logger }: ServerContext,
  pagePath: string,
  indexHtml: string,
): Promise<string> {
  // The page must also open during a database outage.
  const preview = await findLinkPreview(database, pagePath).catch((error: unknown) =>
    logger.warn({ err: error }, 'Link preview query failed'),
  );
  if (!preview) return indexHtml;
  const imageUrl =
    preview.imageUrl && config.PUBLIC_URL + getImageVariantUrl(preview.imageUrl, 'medium');
  const tags = html`
    <meta property="og:site_name" content="${brand.name}" />
    <meta property="og:title" content="${preview.title}" />
    <meta property="og:url" content="${config.PUBLIC_URL}/${pagePath}" />
    <meta name="twitter:card" content="summary_large_image" />
    ${imageUrl && html`<meta property="og:image" content="${imageUrl}" />`}
  `;
  return indexHtml.replace('</head>', () => `${tags.markup}</head>`);
}

async function findLinkPreview(
  database: Database,
  pagePath: string,
): Promise<LinkPreview | undefined> {
  const [collection, idText] = pagePath.split('/');
  const id = idSchema.safeParse(idText).data;
  if (id === undefined) return undefined;
  if (collection === 'events') {
    return database
      .selectFrom('events')
      .select(['name as title', 'imageUrl'])
      .where('id', '=', id)
      .executeTakeFirst();
  }
  return collection === 'articles' ? findPublishedArticle(database, id) : undefined;
}
