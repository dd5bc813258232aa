export const notifications = {
  channelName: 'Messages and assignments',
  noAccess: 'You don’t have access to this conversation.',
  prompt: {
    title: 'Know when a customer writes',
    message: 'Get notified about new messages and conversations assigned to you. You can change this in Settings.',
    allow: 'Turn on notifications',
  },
  settings: {
    title: 'Notifications · {{workspaceName, isolate}}',
    newMessages: 'New messages',
    assigned: 'Assigned to me',
    denied: 'Notifications are blocked on this phone.',
    notRequested: 'Notifications are off on this phone.',
    turnOn: 'Turn on',
  },
  test: {
    send: 'Send a test notification',
    sent: 'Test notification sent',
    noToken: 'This phone couldn’t register for notifications. Try again later.',
  },
};
