export const signIn = {
  title: 'Admin console',
  description: 'Manage your channels, team and bot.',
  action: 'Sign in',
  forgotPassword: 'Forgot your password? Reset it in the phone app.',
  sessionExpired: 'Your session has ended. Sign in again to continue.',
  adminOnly: 'For administrators only',
  adminOnlyMessage: 'Answer customers in the phone app, or ask an administrator to change your role.',
};

export const deletion = {
  title: 'Delete your account',
  description: 'Enter your email and password. You’ll see what is deleted before you confirm.',
  consequences:
    'Your name, email and password are erased, and you leave every workspace. Your messages stay, shown as “Deleted user”. This can’t be undone.',
  closesWorkspace: 'You’re the only member of {{name, isolate}}, so it closes and its conversations are erased.',
  successor: 'New administrator of {{name, isolate}}',
  successorHint: 'You’re its only administrator, so someone has to take over.',
  confirmationWord: 'DELETE',
  confirmationLabel: 'Type DELETE to confirm',
  confirmationMismatch: 'Type the word exactly as shown.',
  action: 'Delete account',
  keepAccount: 'Keep my account',
  done: 'Your account was deleted',
  doneMessage: 'You’re signed out on every device. You can close this page.',
};
