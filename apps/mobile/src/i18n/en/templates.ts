export const templates = {
  title: 'Send template',
  search: 'Search templates',
  noMatch: 'No approved template matches this search.',
  searchForMore: 'Search to find more templates.',
  emptyTitle: 'No approved templates',
  emptyMessage: 'Templates appear here once Meta approves them. Ask your administrator to add one.',
  preview: 'Preview',
  incomplete: 'Complete every field to send this template.',

  categories: { utility: 'Utility', marketing: 'Marketing', authentication: 'Authentication' },
  languages: { ar: 'Arabic', en: 'English' },

  variables: {
    position: 'Field {{position}}',
    header: 'Title',
    namedHeader: '{{name, isolate}} (title)',
    button: 'Link for “{{name, isolate}}”',
  },

  valueErrors: {
    empty: 'Fill in this field.',
    too_long: 'Use 1,024 characters or fewer.',
    invalid_whitespace: 'Remove line breaks, tabs and long runs of spaces.',
    rendered_text_too_long: 'This makes the message too long. Shorten it.',
  },
};
