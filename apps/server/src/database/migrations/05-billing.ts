export default /* sql */ `
create table subscriptions (
  store_transaction_id text primary key,
  user_id uuid references users on delete set null,
  expires_at timestamptz not null
);

create table purchases (
  store_transaction_id text primary key,
  user_id uuid references users on delete set null,
  product_id text not null
);
`;
