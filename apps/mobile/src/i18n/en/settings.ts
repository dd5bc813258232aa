export const settings = {
  account: 'Account',
  about: 'Version {{version}} · {{serverAddress, isolate}}',
  offline: 'You’re offline. Some settings are unavailable.',
  profile: {
    title: 'Edit profile',
    name: 'Name',
    nameHint: 'Shown on your messages and conversations.',
    nameMissing: 'Enter your name.',
  },
  appearance: {
    title: 'Appearance',
    language: 'Language',
    theme: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  password: {
    title: 'Change password',
    current: 'Current password',
    changed: 'Password changed',
  },
  signOut: {
    action: 'Sign out',
    discardAction: 'Discard and sign out',
    title: 'Sign out?',
    message: 'Notifications will stop, and your drafts and downloaded files will be removed from this phone.',
    unsentMessages_one: '{{count}} message hasn’t been sent and will be discarded.',
    unsentMessages_other: '{{count}} messages haven’t been sent and will be discarded.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message_zero: 'Your messages stay, shown as “Deleted user”. This can’t be undone.',
    message_one: 'You’ll leave your workspace. Your messages stay, shown as “Deleted user”. This can’t be undone.',
    message_other:
      'You’ll leave your {{count}} workspaces. Your messages stay, shown as “Deleted user”. This can’t be undone.',
    closesWorkspace:
      'You’re the only member of {{workspaceName, isolate}}. It will close, and its conversations will be erased.',
    confirmationLabel: 'Type DELETE to confirm',
    done: 'Your account was deleted',
  },
  successor: {
    title: 'Choose a new administrator',
    message:
      'You’re the only administrator of {{workspaceName, isolate}}. Who takes over when your account is deleted?',
    chosen: '{{successorName, isolate}} will be the administrator of {{workspaceName, isolate}}.',
    change: 'Change',
  },
};
