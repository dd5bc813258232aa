export const setup = {
  title: 'Get started',
  description: 'A few steps, and your team is ready to answer customers.',
  progress: '{{doneCount}} of {{totalCount}} done',
  done: 'Done',
  tasks: {
    channel: { title: 'Connect a channel', description: 'Website chat is the quickest: it’s one line of code.' },
    message: { title: 'Receive your first message', description: 'Write to your channel as a customer would.' },
    team: { title: 'Add your team', description: 'They answer customers in the phone app.' },
    savedReply: { title: 'Save a reply', description: 'Answer common questions in two taps.' },
    flow: { title: 'Build a flow', description: 'Let the bot greet customers and collect details.' },
  },
};

export const workspace = {
  title: 'Workspace',
  description: 'Your business’s details and what agents can see.',
  name: 'Business name',
  nameHint: 'Your team and website visitors see it.',
  country: 'Country',
  countryHint: 'Used for phone numbers typed without a country code.',
  visibility: 'Agents can see',
  visibilities: {
    all: { title: 'All conversations', description: 'Everyone sees who handles what, and can step in.' },
    own_and_unassigned: { title: 'Their own and unassigned ones', description: 'Administrators still see everything.' },
  },
};

export const server = {
  title: 'Server',
  description: 'Whoever runs your server can turn these services on.',
  address: 'Server address for the phone app',
  on: 'On',
  off: 'Off',
  features: {
    mail: { title: 'Email', disabled: 'Invitations and password resets can’t be sent until SMTP_URL is set.' },
    androidPush: {
      title: 'Android notifications',
      disabled: 'Android phones get no alerts until FCM_SERVICE_ACCOUNT_FILE is set.',
    },
    iosPush: { title: 'iPhone notifications', disabled: 'iPhones get no alerts until APNS_KEY_FILE is set.' },
    mediaConversion: {
      title: 'Voice and video conversion',
      disabled: 'Some voice messages and videos won’t play until ffmpeg is installed.',
    },
  },
};
