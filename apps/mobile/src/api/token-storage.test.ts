import { SERVER_URL } from '../../test/factories';
import { createFakeDevice } from '../../test/fake-device';
import { TokenStorage } from './token-storage';

it('keeps the current session through an update while secure storage cannot be read', async () => {
  const { secureStorage } = createFakeDevice();
  const session = { accessToken: 'access', refreshToken: 'refresh', serverUrl: SERVER_URL };
  const storage = new TokenStorage(secureStorage);
  await storage.updateSessions(() => ({ current: session }));
  const getItem = jest.spyOn(secureStorage, 'getItem').mockRejectedValue(new Error('Keychain read failed'));

  await storage.updateSessions(() => ({ ended: [] }));

  getItem.mockRestore();
  expect(await new TokenStorage(secureStorage).loadSessions()).toMatchObject({ current: session });
});
