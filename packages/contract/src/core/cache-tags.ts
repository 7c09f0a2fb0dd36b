/**
 * Names a set of data. Endpoints declare the tags that they read and writes publish the tags that
 * they change. A `my-` tag is per-user data, and is published for one account or for all.
 */
export type CacheTag =
  | 'articles'
  | 'divisions'
  | 'events'
  | `event:${string}`
  | 'fighters'
  | 'galleries'
  | 'leaderboards'
  | 'locations'
  | 'pages'
  | 'presenters'
  | 'prizes'
  | 'products'
  | 'promotions'
  | 'rankings'
  | 'seasons'
  | 'ticket-tiers'
  | 'venues'
  | 'videos'
  | 'my-account'
  | 'my-alerts'
  | 'my-billing'
  | 'my-favourites'
  | 'my-leagues'
  | 'my-picks'
  | 'my-playback'
  | 'my-progress'
  | 'my-spoilers'
  | 'my-tickets';
