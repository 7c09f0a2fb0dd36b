export { LeagueInviteScreen as default } from '../../../features/leagues/league-invite-screen';
