export const channels = {
  title: 'Channels',
  description: 'Where your customers write to you.',
  connect: 'Connect a channel',
  empty: 'No channels yet',
  emptyMessage: 'Connect WhatsApp, Instagram, your website or another channel, and its messages arrive in one inbox.',
  channel: 'Channel',
  lastMessage: 'Last message',
  lastError: 'Last error',
  botFlow: 'Bot flow',
  never: 'Never',
  statuses: {
    connected: 'Connected',
    waiting: 'Waiting for first message',
    unauthorized: 'Token expired',
    restricted: 'Restricted',
    inactive: 'Deactivated',
  },
  notices: {
    unauthorized: '{{name, isolate}} can’t send replies because its access token expired or was revoked.',
    restricted:
      '{{name, isolate}} can’t send replies because the provider restricted the account. Resolve it there, then test the connection.',
  },
  updateToken: 'Update token',
  openSettings: 'Setup and settings',
  replaceCredentials: 'Replace credentials',
  activate: 'Activate',
  deactivate: 'Deactivate',
  deactivateTitle: 'Deactivate {{name, isolate}}?',
  deactivateMessage:
    'Your team and the bot can’t reply on it. Incoming messages are still stored, and you can activate it again at any time.',
  deactivateWebchatMessage:
    'The chat disappears from your website and your team can’t reply on it. Its conversations stay, and you can activate it again at any time.',
  providerErrors: {
    channel_unauthorized: 'The credentials were refused. Replace them and try again.',
    channel_restricted: 'The provider has restricted this account. Check its status and permissions there.',
    provider_unavailable: 'The provider didn’t answer. Try again in a moment.',
    provider_rejected: 'The provider refused the request. Check the channel’s IDs and permissions.',
  },
  types: {
    whatsapp: {
      name: 'WhatsApp',
      summary: 'A business number on the Cloud API',
      requirements:
        'You need a Meta app with WhatsApp, and a system user token with whatsapp_business_messaging and whatsapp_business_management.',
    },
    messenger: {
      name: 'Messenger',
      summary: 'Messages to your Facebook Page',
      requirements:
        'You need a Meta app with Messenger, and a long-lived Page token with pages_messaging, pages_manage_metadata and pages_read_engagement.',
    },
    instagram: {
      name: 'Instagram',
      summary: 'Direct messages to a professional account',
      requirements: 'You need a Meta app with Instagram, and a token that may manage the account’s messages.',
    },
    webchat: {
      name: 'Website chat',
      summary: 'A chat button on your website',
      requirements: 'Tell us where the chat may appear. Next, you’ll get one line of code for your website.',
    },
    telegram: {
      name: 'Telegram',
      summary: 'Messages to your Telegram bot',
      requirements: 'Create a bot with BotFather in Telegram, and paste its token here.',
    },
    other: {
      name: 'Other channel',
      summary: 'Any system, over signed HTTP',
      requirements: 'Your system and this server sign their requests with a shared secret of at least 16 characters.',
    },
  },
};

export const channelForm = {
  name: 'Channel name',
  externalIds: { whatsapp: 'Phone number ID', messenger: 'Page ID', instagram: 'Instagram account ID' },
  credentials: {
    accessToken: 'Access token',
    appSecret: 'App secret',
    businessAccountId: 'WhatsApp Business account ID',
    botToken: 'Bot token',
    signingSecret: 'Signing secret',
  },
  credentialsHint:
    'The stored credentials of {{name, isolate}} are never shown. Leave a field empty to keep its value.',
  invalidCredential: 'Copy the whole value again, without spaces.',
  saveAndTest: 'Save and test',
  instagramLogin: 'The token comes from',
  instagramLogins: { facebook: 'Facebook Login', instagram: 'Instagram Login' },
  humanAgent: 'Reply for up to 7 days',
  humanAgentHint: 'Only if Meta approved your app for Human Agent.',
  websites: 'Websites',
  websitesHint: 'Press Enter after each one. Add the www address too, if you use it.',
  invalidWebsite: 'Enter addresses like shop.example.com.',
  callbackUrl: 'Reply URL',
  callbackUrlHint: 'Your team’s replies are posted here.',
  invalidUrl: 'Enter a full address that starts with https.',
};

export const channelSetup = {
  title: 'Setup',
  webhookUrl: 'Webhook URL',
  verifyToken: 'Verify token',
  webhookFields: 'Webhook fields',
  snippet: 'Embed code',
  enterWebhook: 'In your Meta app, open the webhook settings and enter these two values.',
  subscribeFields: 'Subscribe the webhook to these fields.',
  testMeta: 'Test the connection. This also subscribes your app to the account’s messages.',
  pasteSnippet: 'Paste this line into every page of your website, before the closing body tag.',
  checkWebsites: 'Check that the website is listed under Settings. The chat appears only there.',
  openWebsite: 'Open your website and send a message. It arrives in the phone app.',
  testTelegram: 'Test the connection. Telegram delivers no messages before this step.',
  messageBot: 'Send your bot a message in Telegram. It arrives in the phone app.',
  postEvents: 'Have your system post its signed events to this address.',
  testOther: 'Test the connection. This sends a ping to your reply URL.',
  test: 'Test connection',
  testPassed: 'The connection works.',
};
