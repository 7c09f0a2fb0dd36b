export default /* sql */ `
-- In order of precedence: an account with several subscriptions has the greatest value.
create type entitlement as enum ('none', 'expired', 'grace', 'active');
create type checkout_status as enum ('confirming', 'awaiting_approval');

-- One row per store transaction: a subscription period, or without expires_at a one-time purchase.
-- A column with an _as_of partner holds the value that the provider observed last.
create table store_transactions (
  id text primary key,
  original_id text,
  -- The provider omitted the store's id, so id is a substitute.
  is_provisional boolean not null default false,
  product_id text not null,
  store text not null,
  is_sandbox boolean not null default false,
  purchased_at timestamptz not null,
  -- reported_user_id after the transfers that followed the report.
  user_id uuid references users on delete set null,
  reported_user_id uuid references users on delete set null,
  reported_user_id_as_of timestamptz,
  expires_at timestamptz,
  expires_at_as_of timestamptz,
  grace_expires_at timestamptz,
  grace_expires_at_as_of timestamptz,
  will_renew boolean not null default false,
  will_renew_as_of timestamptz,
  is_refunded boolean not null default false,
  is_refunded_as_of timestamptz
);
create index on store_transactions (user_id);
create index on store_transactions (reported_user_id);
create index on store_transactions (purchased_at, id) where expires_at is null;
create index on store_transactions (product_id, purchased_at) where expires_at is null;
-- Lets the sales chart count without reading the table.
create index on store_transactions (product_id, purchased_at)
  where expires_at is null and not (is_refunded or is_sandbox or is_provisional);
create index on store_transactions (expires_at) where will_renew;

-- Omits a period that a later one follows, and a provisional row whose identified row has arrived.
create view current_transactions as
select * from store_transactions
where not exists (
  select from store_transactions as successors
  where successors.user_id = store_transactions.user_id
    and case
      when store_transactions.is_provisional then
        not successors.is_provisional
        and successors.product_id = store_transactions.product_id
        and date_trunc('second', successors.purchased_at)
          = date_trunc('second', store_transactions.purchased_at)
      else
        successors.original_id = store_transactions.original_id
        and successors.purchased_at > store_transactions.purchased_at
    end
);

-- No foreign keys: a chain of transfers can pass through a deleted account.
-- A null store or is_sandbox matches every transaction.
create table store_transfers (
  from_user_id uuid not null,
  occurred_at timestamptz not null,
  to_user_id uuid not null,
  store text,
  is_sandbox boolean,
  primary key (from_user_id, occurred_at, to_user_id)
);
create index on store_transfers (to_user_id);

create table billing_webhooks (
  id text primary key,
  type text not null,
  transaction_id text,
  received_at timestamptz not null
);
create index on billing_webhooks (received_at);

-- Products that unlock an event besides its own ppv_product_id.
create table product_mappings (
  product_id text primary key,
  event_id uuid not null references events on delete cascade
);
create index on product_mappings (event_id);

create view ppv_products as
select ppv_product_id as product_id, id as event_id from events
union all
select product_id, event_id from product_mappings
where not exists (select from events where ppv_product_id = product_id);

-- A payment that the app reported and the provider has not confirmed. A null event_id is the subscription.
create table checkouts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  event_id uuid references events on delete cascade,
  status checkout_status not null,
  created_at timestamptz not null,
  temporary_access_until timestamptz,
  unique nulls not distinct (user_id, event_id)
);
create index on checkouts (event_id);
create index on checkouts (created_at, id);

create table customer_refreshes (
  user_id uuid primary key references users on delete cascade,
  -- Null when no refresh is waiting.
  requested_at timestamptz,
  refreshed_at timestamptz
);
`;
