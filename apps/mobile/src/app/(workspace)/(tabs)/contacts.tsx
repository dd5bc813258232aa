export { ContactsScreen as default } from '../../../features/contacts/list/contacts-screen';
