export default /* sql */ `
create table galleries (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  event_id uuid references events on delete set null,
  contains_results boolean not null default false,
  -- An array of {url, caption}.
  photos jsonb not null,
  published_at timestamptz not null,
  row_version integer not null default 1
);
create index on galleries (published_at, id);
create index on galleries (event_id);
create index on galleries using gin (title gin_trgm_ops);

create table presenters (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  hometown text,
  height_cm integer check (height_cm > 0),
  facts text[] not null,
  photo_urls text[] not null,
  row_version integer not null default 1
);
create index on presenters (name, id);
`;
