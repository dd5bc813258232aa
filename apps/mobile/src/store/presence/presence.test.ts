import { PRESENCE_TIMEOUT_MS } from '@inbox/domain';
import { COLLEAGUE_ID } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore } from '../../../test/test-store';
import { selectPresences } from './presence-slice';

const fakeApi = setUpFakeApi();

describe('presence', () => {
  const presence = { conversationId: 'conversation', userId: COLLEAGUE_ID, activity: 'typing' };

  it('expires without a renewal', async () => {
    const app = await startSignedInStore(fakeApi);
    fakeApi.publish({ type: 'presence.updated', payload: presence });

    await jest.advanceTimersByTimeAsync(PRESENCE_TIMEOUT_MS);

    expect(app.select(selectPresences, 'conversation')).toEqual([]);
  });

  it('lasts while it is renewed', async () => {
    const app = await startSignedInStore(fakeApi);

    for (let renewalIndex = 0; renewalIndex < 4; renewalIndex += 1) {
      fakeApi.publish({ type: 'presence.updated', payload: presence });
      await jest.advanceTimersByTimeAsync(PRESENCE_TIMEOUT_MS / 3);
    }

    expect(app.select(selectPresences, 'conversation')).toEqual([presence]);
  });
});
