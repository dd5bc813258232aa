export const composer = {
  placeholders: { reply: 'Message', edit: 'Message', note: 'Note for your team' },
  submitLabels: { reply: 'Send', edit: 'Save edit', note: 'Add note' },

  replyingTo: 'Replying to {{name, isolate}}',
  cancelReply: 'Cancel reply',
  editing: 'Edit message',
  cancelEdit: 'Cancel edit',
  note: 'Private note',
  noteHint: 'Hidden from the customer. Type @ to mention.',
  closeNote: 'Close private note',

  handledBy: '{{name, isolate}} handles this conversation',
  handledByBot: 'The bot is on. Your reply turns it off.',
  tooLong: 'Too long to send. Shorten it or split it in two.',
  saveFailed: 'Couldn’t save this message on your phone. Free up some space and try again.',

  savedReplies: {
    title: 'Saved replies',
    noMatch: 'No saved reply matches “{{query, isolate}}”.',
    empty: 'No saved replies yet. An administrator can add them in the admin console.',
  },

  shortNote: 'Note',
  unblock: 'Unblock',
  savedDraft: 'Draft saved: {{draft, isolate}}',
  restrictions: {
    contact_blocked: {
      title: 'This contact is blocked',
      message: 'Unblock {{name, isolate}} to send messages. Anything they send is still saved here.',
    },
    channel_inactive: {
      title: 'This channel is turned off',
      message: 'Messages still arrive. Ask your administrator to turn it on so you can reply.',
    },
    window_closed: {
      title: 'The reply window has closed',
      message: 'You can reply on this channel once {{name, isolate}} writes again.',
    },
    template_required: {
      title: 'The 24-hour reply window has closed',
      message: 'Send an approved template. You can write freely again once {{name, isolate}} replies.',
    },
    first_message: {
      title: 'Templates only, for now',
      message:
        'WhatsApp conversations start with an approved template. You can write freely once {{name, isolate}} replies.',
    },
  },
};
