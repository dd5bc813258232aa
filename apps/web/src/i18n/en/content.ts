export const templates = {
  title: 'Templates',
  description: 'Approved WhatsApp messages that your team can send after the 24-hour reply window.',
  sync: 'Sync from Meta',
  synced: 'Templates are up to date',
  noChannel: 'Templates need WhatsApp',
  noChannelMessage: 'Connect a WhatsApp number, and its templates appear here.',
  openChannels: 'Go to Channels',
  empty: 'No templates yet',
  emptyMessage: 'Create them in WhatsApp Manager, then sync.',
  statuses: {
    approved: 'Approved',
    pending: 'In review',
    paused: 'Paused',
    rejected: 'Rejected',
    unsupported: 'Not supported',
    unavailable: 'Unavailable',
  },
  categories: { utility: 'Utility', marketing: 'Marketing', authentication: 'Authentication', other: 'Other' },
  headerFormats: { image: 'Photo', video: 'Video', document: 'Document' },
};

export const savedReplies = {
  title: 'Saved replies',
  description: 'Your team inserts them by typing / in a conversation.',
  add: 'New saved reply',
  edit: 'Edit saved reply',
  empty: 'No saved replies yet',
  emptyMessage: 'Start with what customers ask most: opening hours, delivery times, returns.',
  shortcut: 'Shortcut',
  noSpaces: 'Use one word, without spaces.',
  body: 'Reply',
  variables: { contact: 'Customer’s name', agent: 'Agent’s name' },
  sampleContactName: 'Layla Haddad',
  deleteMessage: 'Your team can no longer insert it. Messages that were already sent stay as they are.',
};

export const tags = {
  title: 'Tags',
  description: 'Labels that your team and the bot put on contacts.',
  add: 'New tag',
  edit: 'Edit tag',
  empty: 'No tags yet',
  emptyMessage: 'Tags such as VIP or Wholesale tell your team who they’re talking to.',
  noSeparators: 'A tag can’t contain commas, semicolons or vertical bars.',
  color: 'Color',
  colors: {
    orange: 'Orange',
    blue: 'Blue',
    green: 'Green',
    purple: 'Purple',
    yellow: 'Yellow',
    teal: 'Teal',
    pink: 'Pink',
  },
  deleteMessage: 'The tag is removed from every contact, and flows stop adding it. This can’t be undone.',
};

export const customFields = {
  title: 'Custom fields',
  description: 'Extra details on every contact card.',
  add: 'New field',
  edit: 'Edit field',
  empty: 'No custom fields yet',
  emptyMessage: 'Keep what matters to your business, such as a city or an order number.',
  type: 'Type',
  typeHint: 'It can’t be changed later.',
  types: { text: 'Text', number: 'Number', date: 'Date', boolean: 'Yes or no', select: 'List of options' },
  key: 'API name',
  options: 'Options',
  optionsHint: 'Press Enter after each option.',
  deleteMessage: 'Its values are erased from every contact, and flows stop saving to it. This can’t be undone.',
};

export const usage = {
  none: 'No contact or flow uses it.',
  contacts: 'Contacts affected: {{contactCount, integer}}',
  flows: 'Flows affected: {{flowNames, list}}',
  channels: 'Channels that lose their default flow: {{channelNames, list}}',
};
