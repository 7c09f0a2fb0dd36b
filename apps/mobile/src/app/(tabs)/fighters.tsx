export { FightersScreen as default } from '../../features/fighters/fighters-screen';
