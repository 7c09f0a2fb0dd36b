export { SpoilersScreen as default } from '../features/spoilers/spoilers-screen';
