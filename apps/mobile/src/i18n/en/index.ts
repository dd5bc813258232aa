import { auth } from './auth';
import { common } from './common';
import { composer } from './composer';
import { contacts } from './contacts';
import { conversation } from './conversation';
import { conversationActions } from './conversation-actions';
import { errors } from './errors';
import { inbox } from './inbox';
import { media } from './media';
import { notifications } from './notifications';
import { settings } from './settings';
import { templates } from './templates';
import { workspaces } from './workspaces';

export const englishCatalog = {
  auth,
  common,
  composer,
  contacts,
  conversation,
  conversationActions,
  errors,
  inbox,
  media,
  notifications,
  settings,
  templates,
  workspaces,
};
