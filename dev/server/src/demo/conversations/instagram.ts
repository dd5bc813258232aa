import type { ConversationSeed } from '../../seeding/seeds';
import type { DemoTeam } from '../demo-accounts';
import type { DemoAttachments } from '../demo-attachments';
import { welcomeFlow } from '../flows';
import {
  createAssignment,
  createBotQuestion,
  createPrivateNote,
  createStatusChange,
  DAYS,
  HOURS,
} from '../message-seeds';

export function createInstagramConversations(
  { sara, noor, rami }: DemoTeam,
  { amber, rose, musk }: DemoAttachments,
): ConversationSeed[] {
  const seeds: ConversationSeed[] = [
    {
      contact: { name: 'Daniel Okafor' },
      username: 'daniel.okafor',
      unreadCount: 3,
      runningFlow: { name: welcomeFlow.name, stepId: 'topic-en' },
      messages: [
        { from: 'customer', attachments: [amber] },
        { from: 'customer', body: 'Do you ship this one to Dubai?' },
        { from: 'bot', event: { type: 'flow_started', flowName: welcomeFlow.name } },
        createBotQuestion(welcomeFlow, 'language'),
        { from: 'customer', body: 'English', content: { type: 'button_reply', payload: null } },
        { ...createBotQuestion(welcomeFlow, 'topic-en'), minutesAgo: 21 },
      ],
    },
    {
      contact: { name: 'جود الحربي' },
      username: 'joud.alharbi',
      unreadCount: 2,
      messages: [
        { from: 'customer', body: 'يجنن 😍 بكم الطقم؟', origin: { type: 'story_reply', url: null } },
        { from: 'customer', attachments: [rose], minutesAgo: 7 },
      ],
    },
    {
      contact: {
        name: 'Sofia Marin',
        tags: ['VIP'],
        notes: [{ author: rami, body: 'Reviews fragrances. Send her samples of each launch.', minutesAgo: 40 * DAYS }],
      },
      username: 'sofia.scents',
      assignee: rami,
      tracked: true,
      messages: [
        { from: 'customer', origin: { type: 'story_mention', url: null } },
        { from: 'customer', body: 'Today’s shoot. Feel free to repost!', attachments: [rose, musk] },
        { from: noor, body: 'These are stunning. Thank you, Sofia!', reaction: '❤️' },
        { from: 'customer', body: 'Would you be open to a giveaway together?' },
        createAssignment(noor, rami),
        { ...createPrivateNote(noor, 'Her last post brought in 60 orders.'), minutesAgo: 4 * HOURS },
      ],
    },
    {
      contact: { name: 'دانة المطيري' },
      username: 'dana.m',
      assignee: sara,
      messages: [
        { from: 'customer', body: 'وش أنسب عطر للدوام؟ أبغاه هادي' },
        createAssignment(sara),
        { from: sara, body: 'أنصحك بالمسك، ناعم ويدوم طول اليوم.' },
        { from: 'customer', isUnsent: true },
        { from: 'customer', body: 'عندكم عينات أجربها قبل؟', minutesAgo: 30 * HOURS },
      ],
    },
    {
      contact: { name: 'Chloe Bennett' },
      username: 'chloe.b',
      assignee: noor,
      status: 'resolved',
      messages: [
        {
          from: 'customer',
          content: {
            type: 'link',
            url: 'https://shop.example.com/journal/layering',
            title: 'How to layer oud and rose',
          },
        },
        { from: 'customer', body: 'Which one goes on first?' },
        { from: noor, body: 'Oud first, then the rose after a minute or two.' },
        createStatusChange(noor, 'resolved', 9 * DAYS),
      ],
    },
  ];
  return seeds.map((seed) => ({ ...seed, channelType: 'instagram' }));
}
