import { act, waitFor } from '@testing-library/react-native';
import { createWorkspace, OTHER_WORKSPACE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { createFakeDevice, type FakeDevice } from '../../../test/fake-device';
import { renderApp } from '../../../test/render-app';
import { pressButton } from '../../../test/user-actions';
import { signOut } from '../../store/auth/auth-thunks';

const fakeApi = setUpFakeApi();
let device: FakeDevice;

beforeEach(() => {
  device = createFakeDevice();
});

describe('an open conversation', () => {
  let conversation;

  beforeEach(async () => {
    conversation = fakeApi.addConversation();
    await renderApp(fakeApi, { device, path: `/conversations/${conversation.id}` });
  });

  it('clears its notifications', () => {
    expect(device.push.dismissConversationNotifications).toHaveBeenCalledWith(conversation.id);
  });

  it('suppresses its banners', () => {
    expect(device.push.setVisibleConversation).toHaveBeenLastCalledWith(conversation.id);
  });

  it('stops suppressing banners when it closes', async () => {
    await pressButton('Back');

    await waitFor(() => expect(device.push.setVisibleConversation).toHaveBeenLastCalledWith(null));
  });
});

it('sets the app badge to the unread count of all workspaces', async () => {
  fakeApi.workspaces = [
    createWorkspace({ unreadCount: 7 }),
    createWorkspace({ id: OTHER_WORKSPACE_ID, unreadCount: 23 }),
  ];

  await renderApp(fakeApi, { device });

  expect(device.push.setBadgeCount).toHaveBeenLastCalledWith(30);
});

it('clears every notification at sign-out', async () => {
  const { store } = await renderApp(fakeApi, { device });

  await act(() => store.dispatch(signOut()));

  expect(device.push.dismissAllNotifications).toHaveBeenCalled();
});
