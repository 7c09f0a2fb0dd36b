export default /* sql */ `
alter table leagues add row_version integer not null default 1;
create index on leagues (name, id);
create index on leagues using gin (name gin_trgm_ops);
`;
