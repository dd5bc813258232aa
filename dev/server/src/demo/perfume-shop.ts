import type { SeededConversation } from '../seeding/seed-conversation';
import type { ChannelSeed } from '../seeding/seeds';
import type { WorkspaceSeeder } from '../seeding/workspace-seeder';
import { createInstagramConversations } from './conversations/instagram';
import { createMessengerConversations } from './conversations/messenger';
import { createShopAppConversations, createWebsiteConversations } from './conversations/online-shop';
import { createTelegramConversations } from './conversations/telegram';
import { createEarlierWhatsappConversations } from './conversations/whatsapp-earlier';
import { createRecentWhatsappConversations } from './conversations/whatsapp-recent';
import { createWholesaleConversation } from './conversations/wholesale';
import type { DemoTeam } from './demo-accounts';
import { createDemoAttachments } from './demo-attachments';
import { createReferenceData } from './reference-data';

/** Returns the conversations by contact name. */
export async function seedPerfumeShop(
  seeder: WorkspaceSeeder,
  team: DemoTeam,
): Promise<Record<string, SeededConversation>> {
  const { referenceData, welcomeFlowId: defaultFlowId } = createReferenceData();
  await seeder.seedReferenceData(referenceData);

  const shopOrigin = seeder.stack.simulator.url;
  const allowedOrigins = ['https://shop.example.com', shopOrigin, shopOrigin.replace('127.0.0.1', 'localhost')];
  const channels: ChannelSeed[] = [
    { type: 'whatsapp', name: 'Sales', defaultFlowId },
    {
      type: 'instagram',
      name: 'Instagram',
      settings: { instagramLogin: 'instagram', humanAgent: true },
      defaultFlowId,
    },
    { type: 'messenger', name: 'Facebook page' },
    { type: 'webchat', name: 'Website chat', settings: { allowedOrigins }, defaultFlowId },
    { type: 'telegram', name: 'Telegram' },
    { type: 'other', name: 'Shop app' },
  ];
  for (const channel of channels) {
    await seeder.seedChannel(channel);
  }

  await seeder.seedContact({ name: 'Aisha Rahman', phone: '+966555010160', email: 'aisha@example.com', tags: ['VIP'] });
  await seeder.seedContact({ name: 'مصطفى إبراهيم', phone: '+966555010161', customValues: { city: 'Jeddah' } });

  const attachments = await createDemoAttachments();
  const seeds = [
    ...createRecentWhatsappConversations(team, attachments),
    ...createEarlierWhatsappConversations(team),
    createWholesaleConversation(team),
    ...createInstagramConversations(team, attachments),
    ...createMessengerConversations(team, attachments),
    ...createWebsiteConversations(team),
    ...createTelegramConversations(team),
    ...createShopAppConversations(team),
  ];
  const conversationsByContactName: Record<string, SeededConversation> = {};
  for (const seed of seeds) {
    conversationsByContactName[seed.contact?.name ?? ''] = await seeder.seedConversation(seed);
  }
  return conversationsByContactName;
}
