import type { ChannelType } from '@inbox/domain';
import type { ContactRow } from '@inbox/server/database/tables/contacts';
import type { LocalStack } from '../local-stack';
import { seedChannel, type SeededChannel } from './seed-channel';
import { seedContact } from './seed-contact';
import { seedConversation, type SeededConversation } from './seed-conversation';
import { seedReferenceData, type ReferenceData } from './seed-reference-data';
import type { ChannelSeed, ContactSeed, ConversationSeed } from './seeds';

/** Writes data of one workspace to the database and the simulator, for the demo and for end-to-end tests. */
export class WorkspaceSeeder {
  private readonly channelsByType = new Map<ChannelType, Promise<SeededChannel>>();

  constructor(
    readonly stack: LocalStack,
    readonly workspaceId: string,
  ) {}

  /** Later conversations of the same channel type use this channel. */
  seedChannel(seed: ChannelSeed): Promise<SeededChannel> {
    const channel = seedChannel(this.stack, this.workspaceId, seed);
    this.channelsByType.set(seed.type, channel);
    return channel;
  }

  /** Creates the channel at its first use. */
  getChannel(type: ChannelType): Promise<SeededChannel> {
    return this.channelsByType.get(type) ?? this.seedChannel({ type });
  }

  seedReferenceData(referenceData: ReferenceData): Promise<void> {
    return seedReferenceData(this.stack.context.database, this.workspaceId, referenceData);
  }

  seedContact(seed: ContactSeed): Promise<ContactRow> {
    return seedContact(this.stack.context.database, this.workspaceId, seed);
  }

  async seedConversation(seed: ConversationSeed = {}): Promise<SeededConversation> {
    return seedConversation(this.stack, await this.getChannel(seed.channelType ?? 'whatsapp'), seed);
  }
}
