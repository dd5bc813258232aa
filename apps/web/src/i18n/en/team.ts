export const team = {
  title: 'Team',
  description: 'The people who answer your customers.',
  add: 'Add a teammate',
  role: 'Role',
  roles: { admin: 'Administrator', agent: 'Agent' },
  roleDescriptions: {
    admin: 'Also manages the workspace and can reassign any conversation.',
    agent: 'Answers customers and manages contacts.',
  },
  statuses: { active: 'Active', invited: 'Invited' },
  inviteByEmail: 'Send an invitation',
  inviteByEmailHint: 'They get a code and choose their own password.',
  initialPassword: 'Initial password',
  initialPasswordHint: 'Share it privately. They can change it in the app.',
  passwordTooLong: 'This password is too long.',
  sendInvitation: 'Send invitation',
  createAccount: 'Create account',
  invited: 'Invitation sent to {{email, isolate}}',
  created: '{{email, isolate}} can now sign in',
  resend: 'Resend invitation',
  changeRole: 'Change role',
  selfDemotion: 'You’ll lose access to this console for this workspace.',
  mailDisabled:
    'This server can’t send email, so invitations and password resets are off. You can still create accounts with a password.',
  removal: {
    active: {
      action: 'Remove from team',
      title: 'Remove {{name, isolate}}?',
      message: 'They lose access at once and their conversations become unassigned. Their messages stay.',
    },
    invited: {
      action: 'Revoke invitation',
      title: 'Revoke the invitation for {{name, isolate}}?',
      message: 'The emailed code stops working. You can invite them again later.',
    },
  },
};
