export { MediaScreen as default } from '../../features/media/screens/media-screen';
