export default /* sql */ `
create type import_kind as enum ('fighters', 'events', 'bouts', 'rankings', 'venues', 'locations');
create type import_status as enum ('previewing', 'previewed', 'applying', 'applied', 'failed');

-- A file uploaded in the console. It is stored here so that any process can do the next step.
create table imports (
  id uuid primary key default gen_random_uuid(),
  kind import_kind not null,
  file_name text not null,
  content bytea not null,
  options json not null,
  status import_status not null,
  -- Incremented for each preview and application. A job of an earlier revision stores nothing.
  revision integer not null default 1,
  progress json,
  layout json,
  report json,
  error_message text,
  created_at timestamptz not null
);
`;
