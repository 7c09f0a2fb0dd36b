export { VenueScreen as default } from '../../features/venues/venue-screen';
