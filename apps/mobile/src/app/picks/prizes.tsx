export { PrizesScreen as default } from '../../features/picks/prizes-screen';
