export { PresentersScreen as default } from '../../features/photos/presenters-screen';
