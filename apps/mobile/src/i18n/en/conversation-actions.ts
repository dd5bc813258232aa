export const conversationActions = {
  unknownMember: 'Teammate',

  assign: {
    title: 'Assign to',
    search: 'Search teammates',
    noMatch: 'No teammate has this name.',
    openCount: '{{formattedCount}} open',
    noneOpen: 'None open',
    unassign: 'Unassign',
    addHandoverNote: 'Add a note',
    handoverNote: 'Handover note',
    handoverNoteHint: 'Only your team sees this. Choose a teammate to send it.',
    restricted: '{{name, isolate}} handles this conversation. Only they or an administrator can reassign it.',
    assigned: 'Assigned to {{name, isolate}}',
    unassigned: 'Conversation unassigned',
  },

  status: {
    title: 'Status',
    descriptions: {
      open: 'Needs the team’s attention',
      pending: 'Waiting for the customer',
      resolved: 'Done, until the customer writes again',
      archived: 'Hidden from the inbox',
    },
    changed: {
      open: 'Conversation reopened',
      pending: 'Conversation marked as pending',
      resolved: 'Conversation resolved',
      archived: 'Conversation archived',
    },
  },

  tracked: 'Conversation tracked',
  untracked: 'No longer tracked',

  snooze: {
    title: 'Snooze',
    description: 'The conversation leaves the inbox until then, or until the customer writes again.',
    presets: { oneHour: 'In 1 hour', threeHours: 'In 3 hours', tomorrow: 'Tomorrow morning', nextWeek: 'Next week' },
    custom: 'Pick a date and time',
    pastTime: 'Choose a time in the future.',
    snoozed: 'Conversation snoozed',
    unsnoozed: 'Conversation is back in the inbox',
  },

  flow: {
    title: 'Start a flow',
    description: 'The bot answers until the flow ends or someone replies by hand.',
    stepCount_one: '1 step',
    stepCount_other: '{{count}} steps',
    emptyTitle: 'No flows yet',
    emptyMessage: 'An administrator can create flows in the admin console.',
  },

  participants: {
    title: 'Add contact to thread',
    description: 'Link a related person, such as a gift’s recipient. They won’t receive any messages.',
    search: 'Search contacts',
    noMatch: 'No other contact matches.',
    remove: 'Remove {{name}} from the thread',
  },
};
