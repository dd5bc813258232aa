export { PasswordResetScreen as default } from '../../features/auth/email-code/password-reset-screen';
