import { waitFor } from '@testing-library/react-native';
import { COLLEAGUE_ID, createUser } from '../../../test/factories';
import { setUpFakeApi } from '../../../test/fake-api';
import { startSignedInStore, startStore } from '../../../test/test-store';
import { selectAuthStatus } from '../auth/auth-slice';
import { signOut } from '../auth/auth-thunks';
import { preferencesChanged, selectPreferences } from './preferences-slice';

const ARABIC_DARK = { locale: 'ar', theme: 'dark' };

const fakeApi = setUpFakeApi();

it('applies the appearance of the account at sign-in', async () => {
  fakeApi.user = createUser(ARABIC_DARK);

  const app = await startSignedInStore(fakeApi);

  expect(app.select(selectPreferences)).toMatchObject(ARABIC_DARK);
});

it('keeps a language that was chosen on the sign-in screen', async () => {
  fakeApi.user = createUser({ locale: 'ar' });
  const app = await startStore(fakeApi);
  app.dispatch(preferencesChanged({ locale: 'en' }));

  await app.signIn();

  expect(app.select(selectPreferences).locale).toBe('en');
});

it('returns to the appearance of the system at sign-out', async () => {
  fakeApi.user = createUser(ARABIC_DARK);
  const app = await startSignedInStore(fakeApi);

  await app.dispatch(signOut());

  expect(app.select(selectPreferences)).toMatchObject({ locale: 'system', theme: 'system' });
});

describe('after the session expires', () => {
  let app;

  beforeEach(async () => {
    app = await startSignedInStore(fakeApi);
    app.dispatch(preferencesChanged(ARABIC_DARK));
    fakeApi.revokeSessions();
    await waitFor(() => expect(app.select(selectAuthStatus)).toBe('expired'));
  });

  it('keeps the appearance for the same user', async () => {
    await app.signIn();

    expect(app.select(selectPreferences)).toMatchObject(ARABIC_DARK);
  });

  it('applies the appearance of another user', async () => {
    fakeApi.user = createUser({ id: COLLEAGUE_ID, locale: 'en' });

    await app.signIn();

    expect(app.select(selectPreferences)).toMatchObject({ locale: 'en', theme: 'system' });
  });
});
