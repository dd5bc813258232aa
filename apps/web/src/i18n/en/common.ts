export const common = {
  save: 'Save',
  saved: 'Changes saved',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  retry: 'Retry',
  edit: 'Edit',
  delete: 'Delete',
  deleteTitle: 'Delete “{{name, isolate}}”?',
  copy: 'Copy: {{label}}',
  copied: 'Copied',
  toggleVisibility: 'Show or hide the text',
  choose: 'Choose…',
  noOptions: 'Nothing matches',
  none: 'None',
  name: 'Name',
  email: 'Email',
  password: 'Password',
  status: 'Status',
  settings: 'Settings',
  preview: 'Preview',
  actions: 'Actions',
  rowActions: 'Actions for {{name}}',
  loading: 'Loading',
  loadFailed: 'Couldn’t load this',
};

export const validation = {
  required: 'Fill in this field.',
  invalid: 'Check this value.',
  email: 'Enter an email address like name@example.com.',
  tooShort: 'Use at least {{limit}} characters.',
  tooLong: 'Use at most {{limit, integer}} characters.',
  tooLarge: 'The limit is {{limit, integer}}.',
};

export const navigation = {
  menu: 'Menu',
  workspaces: 'Workspaces',
  signOut: 'Sign out',
  themes: { auto: 'System theme', light: 'Light', dark: 'Dark' },
  notFound: 'Page not found',
  notFoundMessage: 'It may have been deleted, or it belongs to another workspace.',
  goToStart: 'Go to the start page',
  leaveTitle: 'Leave this page?',
  leave: 'Leave',
};

export const contactFields = {
  id: 'Contact ID',
  name: 'Name',
  first_name: 'First name',
  last_name: 'Last name',
  phone: 'Phone',
  email: 'Email',
  tags: 'Tags',
  blocked: 'Blocked',
};
