export { VenuesScreen as default } from '../../features/venues/venues-screen';
