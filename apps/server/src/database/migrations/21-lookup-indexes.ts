export default /* sql */ `
-- Finds a league's owner without sorting its members.
create index on league_members (league_id, join_order) include (user_id);

create index on uploads (promotion_id);
`;
