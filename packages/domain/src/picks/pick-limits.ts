export const LEADERBOARD_SIZE = 100;
export const MAX_LEAGUE_MEMBERS = 100;
export const MAX_LEAGUES_PER_USER = 20;
export const MAX_CONTEST_PRIZES = 50;
