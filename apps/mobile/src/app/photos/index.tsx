export { GalleriesScreen as default } from '../../features/photos/galleries-screen';
