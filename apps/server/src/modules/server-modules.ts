import { authModule } from './auth/module';
import { channelsModule } from './channels/module';
import { contactsModule } from './contacts/module';
import { conversationsModule } from './conversations/module';
import { deliveryModule } from './delivery/module';
import { flowsModule } from './flows/module';
import { inboundModule } from './inbound/module';
import { mediaModule } from './media/module';
import { messagesModule } from './messages/module';
import { operationsModule } from './operations/module';
import { pushModule } from './push/module';
import { realtimeModule } from './realtime/module';
import { savedRepliesModule } from './saved-replies/module';
import { teamModule } from './team/module';
import { templatesModule } from './templates/module';
import { usersModule } from './users/module';
import { webPagesModule } from './web-pages/module';
import { webchatModule } from './webchat/module';
import { workspacesModule } from './workspaces/module';
import type { ServerModule } from './server-module';

export const serverModules: ServerModule[] = [
  authModule,
  channelsModule,
  contactsModule,
  conversationsModule,
  deliveryModule,
  flowsModule,
  inboundModule,
  mediaModule,
  messagesModule,
  operationsModule,
  pushModule,
  realtimeModule,
  savedRepliesModule,
  teamModule,
  templatesModule,
  usersModule,
  webPagesModule,
  webchatModule,
  workspacesModule,
];
