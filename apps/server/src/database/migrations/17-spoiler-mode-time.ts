export default /* sql */ `
-- When the fan last set isEnabled, which can be long before the device sent it.
alter table spoiler_settings add column mode_changed_at timestamptz;
`;
