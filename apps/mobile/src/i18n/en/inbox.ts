export const inbox = {
  offline: 'You’re offline. Showing saved data.',
  refreshFailed: 'Couldn’t update the inbox.',
  nextPageFailed: 'Couldn’t load more.',

  filters: {
    unread: 'Unread',
    needsReply: 'Needs reply',
    tracked: 'Tracked',
    snoozed: 'Snoozed',
    assignee: 'Assignee',
    status: 'Status',
    channel: 'Channel',
    anyone: 'Anyone',
    noChannels: 'No channel is connected yet. An administrator can add one in the admin console.',
    me: 'Me',
    selectionCount: '{{label}} · {{selectedCount}}',
    clear: 'Clear filters',
    reset: 'Show all conversations',
    apply: 'Show conversations',
    longestWaitFirst: 'Longest waiting first',
    newestFirst: 'Newest first',
  },

  empty: {
    title: 'No conversations yet',
    message: 'When a customer writes on one of your channels, the conversation appears here.',
    filteredTitle: 'No conversations match these filters',
    filteredMessage: 'Try removing one, or clear them all.',
  },

  row: {
    draft: 'Draft:',
    noteDraft: 'Note draft:',
    sharedContent: 'Shared content',
    notSent: 'Not sent',
    tracked: 'Tracked',
    blocked: 'Blocked',
    assignedTo: 'Assigned to {{name}}',
    timeToReply: '{{duration}} to reply',
    waiting: 'Waiting {{duration}}',
  },

  duration: {
    minutes_one: '1 min',
    minutes_other: '{{count}} min',
    hours_one: '1 h',
    hours_other: '{{count}} h',
    days_one: '1 day',
    days_other: '{{count}} days',
  },

  actions: {
    read: 'Read',
    unread: 'Unread',
    archive: 'Archive',
    retrieve: 'Retrieve',
    markRead: 'Mark as read',
    markUnread: 'Mark as unread',
    markAllRead: 'Mark all as read',
    markedRead: 'Marked as read',
    markedUnread: 'Marked as unread',
  },

  markAllRead: {
    title: 'Mark everything as read?',
    message: 'This covers every conversation in this workspace, only for you. The “Needs reply” list doesn’t change.',
    done: 'All conversations marked as read',
  },

  search: {
    placeholder: 'Search name, phone or message',
    conversations: 'Conversations',
    messages: 'Messages',
    showMore: 'Show more conversations',
    emptyTitle: 'No results for “{{search, isolate}}”',
    emptyMessage: 'Check the spelling, or try part of a name or phone number.',
  },

  unsent: {
    banner_one: '1 message wasn’t sent',
    banner_other: '{{count}} messages weren’t sent',
    review: 'Review',
    title: 'Messages not sent',
  },
};
