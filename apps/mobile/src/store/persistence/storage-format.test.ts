import { conversationSchema, messageSchema, userSchema, workspaceSchema } from '@inbox/domain';
import { waitFor } from '@testing-library/react-native';
import { COLLEAGUE_ID, USER_ID, WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice } from '../../../test/fake-device';
import storedData from '../../../test/stored-data-v1.json';
import { startStore } from '../../../test/test-store';
import { selectAuthStatus, selectCurrentUser } from '../auth/auth-slice';
import { selectInboxFilters } from '../conversations/inbox-filters-slice';
import { selectDraft } from '../drafts/drafts-slice';
import { selectOutboxEntries } from '../outbox/outbox-slice';
import { selectPreferences } from '../preferences/preferences-slice';
import { selectCurrentWorkspace } from '../workspaces/workspaces-slice';

const CONVERSATION_ID = '00000000-0000-4000-8000-000000000030';
const QUOTED_MESSAGE_ID = '00000000-0000-4000-8000-000000000050';

const fakeApi = setUpFakeApi();
let app;

beforeEach(async () => {
  const device = createFakeDevice();
  for (const [storageName, records] of Object.entries(storedData)) {
    Object.entries(records).forEach(([key, value]) => device[storageName].values.set(key, JSON.stringify(value)));
  }
  device.media.files.storedFileKeys.add('stored-photo.jpg');
  device.network.setOnline(false);
  app = await startStore(fakeApi, device);
});

// Installed apps hold data in this format. When a test fails, add a migration instead of editing the fixture.
describe('local data of version 1', () => {
  it('restores the session', () => {
    expect(app.select(selectAuthStatus)).toBe('signed_in');
  });

  it('restores a complete user', () => {
    expect(userSchema.parse(app.select(selectCurrentUser)).id).toBe(USER_ID);
  });

  it('restores a complete workspace', () => {
    expect(workspaceSchema.parse(app.select(selectCurrentWorkspace)).id).toBe(WORKSPACE_ID);
  });

  it('restores the preferences', () => {
    expect(app.select(selectPreferences)).toMatchObject({ locale: 'ar', theme: 'dark' });
  });

  it('restores the inbox filters', () => {
    expect(app.select(selectInboxFilters)).toEqual({ tracked: true });
  });

  it('restores a draft', () => {
    expect(app.select(selectDraft, CONVERSATION_ID, 'reply')).toBe('Unfinished reply');
  });

  it('restores a failed outbox entry', () => {
    expect(app.select(selectOutboxEntries).at(-1)).toMatchObject({
      status: 'failed',
      message: { body: 'Refused reply' },
    });
  });

  it('sends every kind of queued outbox entry', async () => {
    fakeApi.sessions.push({ ...storedData.secureStorage.sessions.current });
    fakeApi.addConversation({ id: CONVERSATION_ID });

    app.setOnline(true);

    await waitFor(() =>
      expect(fakeApi.messages).toMatchObject([
        { kind: 'text', body: 'It ships today.', replyToId: QUOTED_MESSAGE_ID },
        { kind: 'note', content: { mentionedUserIds: [COLLEAGUE_ID] } },
        { kind: 'template', templateVars: ['1042'] },
        { kind: 'image', body: 'Your parcel', attachments: [{ fileName: 'photo.jpg' }] },
      ]),
    );
  });
});

// When a test fails, increment CACHE_VERSION and replace the fixture's cache records.
describe('cache records of the current version', () => {
  it('restore a complete conversation', () => {
    expect(conversationSchema.array().parse(app.getInboxRows())).toHaveLength(1);
  });

  it('restore a complete message', () => {
    expect(messageSchema.array().parse(app.getMessages(CONVERSATION_ID))).toHaveLength(1);
  });
});
