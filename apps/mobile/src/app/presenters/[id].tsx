export { PresenterScreen as default } from '../../features/photos/presenter-screen';
