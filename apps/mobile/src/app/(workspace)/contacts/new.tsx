export { ContactEditor as default } from '../../../features/contacts/editor/contact-editor';
