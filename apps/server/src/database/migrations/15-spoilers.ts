export default /* sql */ `
-- settings and guest_spoiler_settings are {isEnabled, revealedIds}.
create table spoiler_settings (
  user_id uuid primary key references users on delete cascade,
  settings jsonb not null
);

alter table alert_devices add column guest_spoiler_settings jsonb;
`;
