export default /* sql */ `
create table articles (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  -- Markdown.
  body text not null,
  image_url text,
  tags text[] not null default '{}',
  -- In display order. Readers skip the id of a deleted fighter.
  fighter_ids uuid[] not null default '{}',
  event_id uuid references events on delete set null,
  contains_results boolean not null default false,
  is_breaking boolean not null default false,
  -- Null for a draft, and in the future for a scheduled article.
  published_at timestamptz(3),
  is_alert_requested boolean not null default false,
  alert_sent_at timestamptz,
  row_version integer not null default 1
);
create index on articles (published_at, id);
create index on articles (event_id);
create index on articles using gin (title gin_trgm_ops);
create index on articles using gin (fighter_ids) with (fastupdate = off);
`;
