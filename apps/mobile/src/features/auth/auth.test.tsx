import { screen } from '@testing-library/react-native';
import { setUpFakeApi } from '../../../test/fake-api';
import { getPathname, renderApp } from '../../../test/render-app';
const fakeApi = setUpFakeApi();
it('opens sign-in', async () => {
  await renderApp(fakeApi, { isSignedIn: false });
  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(getPathname()).toBe('/sign-in');
});
