import { waitFor } from '@testing-library/react-native';
import { createDeferred } from '../../../test/deferred';
import { COLLEAGUE_ID, createUser, createWorkspace, OTHER_WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { startOutbox } from '../../../test/test-outbox';
import { selectAuthStatus } from '../auth/auth-slice';
import { refreshWorkspaces } from '../workspaces/workspace-thunks';
import { workspaceSelected } from '../workspaces/workspaces-slice';
import { cancelOutboxEntry } from './outbox-thunks';

const fakeApi = setUpFakeApi();
let app;

beforeEach(async () => {
  app = await startOutbox(fakeApi);
});

describe('durability', () => {
  it('has written the entry to storage when enqueueMessage resolves', async () => {
    await app.sendText('On its way');

    expect([...app.device.keyValueStorage.values.values()].join()).toContain('On its way');
  });

  it('queues nothing when storage refuses the write', async () => {
    jest.spyOn(app.device.keyValueStorage, 'setItem').mockImplementationOnce(() => {
      throw new Error('Disk is full');
    });

    await expect(app.sendText('On its way')).rejects.toThrow('Disk is full');

    expect(app.getEntries()).toEqual([]);
  });

  it('keeps the written order across a restart during a slow upload', async () => {
    app.setOnline(false);
    await app.sendText('First');
    await app.sendPhoto('Second');
    await app.sendText('Third');
    const upload = app.stallNextUpload();
    app.setOnline(true);
    await upload;

    await app.restart();

    await app.waitForStoredBodies(['First', 'Second', 'Third']);
  });

  it('sends an entry to its own workspace after a workspace switch', async () => {
    fakeApi.workspaces.push(createWorkspace({ id: OTHER_WORKSPACE_ID }));
    await app.dispatch(refreshWorkspaces());
    app.setOnline(false);
    await app.sendText('On its way');
    const workspaceHeader = createDeferred();
    app.overrideNextSend(({ request }) => workspaceHeader.resolve(request.headers.get('x-workspace-id')));

    app.dispatch(workspaceSelected(OTHER_WORKSPACE_ID));
    app.setOnline(true);

    expect(await workspaceHeader.promise).toBe(fakeApi.getConversation(app.conversationId).workspaceId);
  });
});

describe('after the session expires', () => {
  beforeEach(async () => {
    fakeApi.sessions = [];
    await app.sendText('On its way');
    await waitFor(() => expect(app.select(selectAuthStatus)).toBe('expired'));
  });

  it('resumes when the same user signs in', async () => {
    await app.signIn();

    await app.waitForStoredBodies(['On its way']);
  });

  it('sends nothing for another user', async () => {
    fakeApi.user = createUser({ id: COLLEAGUE_ID });
    await app.signIn();

    await app.sendText('From Omar');

    await app.waitForStoredBodies(['From Omar']);
  });
});

it('does not cancel an entry whose request is in flight', async () => {
  app.overrideNextSend(() => createDeferred().promise);
  await app.sendText('On its way');

  app.dispatch(cancelOutboxEntry(app.getEntries()[0].clientId));

  expect(app.getEntries()).toMatchObject([{ status: 'sending' }]);
});
