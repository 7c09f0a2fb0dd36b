export default /* sql */ `
create type ticket_order_status as enum ('pending', 'paid', 'failed', 'refunded');
create type refund_status as enum ('pending', 'succeeded', 'failed');

create table ticket_tiers (
  id uuid primary key default gen_random_uuid(),
  event_id uuid not null references events on delete cascade,
  name text not null,
  price_minor integer not null check (price_minor > 0),
  currency text not null,
  capacity integer not null,
  -- Seats of pending and paid orders.
  reserved_count integer not null default 0 check (reserved_count >= 0),
  available_count integer not null generated always as (capacity - reserved_count) stored,
  on_sale_at timestamptz not null,
  row_version integer not null default 1,
  unique (event_id, name),
  constraint capacity_covers_sold_seats check (capacity >= reserved_count)
);

create table ticket_orders (
  id uuid primary key,
  user_id uuid references users on delete set null,
  event_id uuid not null references events,
  tier_id uuid not null references ticket_tiers,
  quantity integer not null check (quantity between 1 and 8),
  total_minor integer not null,
  currency text not null,
  status ticket_order_status not null default 'pending',
  code text not null unique,
  -- A hash, because a client may put anything in the header.
  idempotency_hash bytea not null,
  payment_id text,
  refund_status refund_status,
  created_at timestamptz not null,
  expires_at timestamptz not null,
  checked_in_at timestamptz,
  unique (user_id, idempotency_hash)
);
create unique index one_pending_order_per_event on ticket_orders (user_id, event_id)
  where status = 'pending';
create unique index on ticket_orders (payment_id) where payment_id is not null;
create index on ticket_orders (event_id);
create index on ticket_orders (tier_id);
create index on ticket_orders (created_at);
`;
