export { InvitationScreen as default } from '../../features/auth/email-code/invitation-screen';
