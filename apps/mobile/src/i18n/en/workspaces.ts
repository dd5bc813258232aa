export const workspaces = {
  title: 'Choose a workspace',
  signedInAs: 'Signed in as {{email, isolate}}',
  switchFrom: '{{workspaceName}}, switch workspace',
  join: 'Use an invitation code',
  removed: 'You’re no longer a member of {{workspaceName, isolate}}',
  empty: {
    title: 'You’re not in a workspace',
    message: 'Ask an administrator to invite {{email, isolate}}.',
    refresh: 'Check again',
  },
};
