export { UnknownLinkScreen as default } from '../features/navigation/unknown-link-screen';
