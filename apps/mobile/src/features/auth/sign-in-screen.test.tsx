import { act, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { createWorkspace } from '../../../test/factories';
import { createErrorResponse, PASSWORD, setUpFakeApi } from '../../../test/fake-api';
import { renderApp } from '../../../test/render-app';
import { stubRoute } from '../../../test/stub-route';
import { fillField, pressButton, waitForPathname } from '../../../test/user-actions';

const EMAIL = 'sara@example.com';

const fakeApi = setUpFakeApi();

async function submitSignIn({ email = EMAIL, password = PASSWORD } = {}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('sign-in', () => {
  beforeEach(() => renderApp(fakeApi, { isSignedIn: false }));

  it('opens the inbox of the only workspace', async () => {
    await submitSignIn();

    await waitForPathname('/');
  });

  it('opens the switcher for a member of several workspaces', async () => {
    fakeApi.workspaces.push(createWorkspace({ id: 'second-workspace', name: 'Palm Dental Clinic' }));

    await submitSignIn();

    expect(await screen.findByText('Choose a workspace')).toBeOnTheScreen();
  });

  it('accepts an email as a phone keyboard completes it', async () => {
    await submitSignIn({ email: 'Sara@Example.com ' });

    await waitForPathname('/');
  });

  it('stays on the screen with an error after a wrong password', async () => {
    await submitSignIn({ password: 'wrong-password' });

    expect(await screen.findByText('Account not found or wrong password')).toBeOnTheScreen();
  });

  it.each([
    [{ email: 'sara' }, 'Enter a valid email address.'],
    [{ password: '' }, 'Enter your password.'],
  ])('explains the invalid input %j', async (credentials, expectedMessage) => {
    await submitSignIn(credentials);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each([
    ['a network error', () => HttpResponse.error(), "Can't reach sign-in service"],
    ['a web page', () => HttpResponse.html('<p>Wi-Fi login</p>'), "Can't reach sign-in service"],
    ['a rate limit', () => createErrorResponse(429, 'rate_limited'), /Too many attempts/],
  ])('explains %s in response', async (_description, respond, expectedMessage) => {
    stubRoute(fakeApi, 'post', '/auth/sign-in', respond);

    await submitSignIn();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables the button during the request', async () => {
    stubRoute(fakeApi, 'post', '/auth/sign-in', () => new Promise(() => undefined));

    await submitSignIn();

    expect(await screen.findByRole('button', { name: 'Sign in', busy: true })).toBeDisabled();
  });

  it('reveals the password on request', async () => {
    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('switches the language before sign-in', async () => {
    await pressButton('العربية');

    expect(await screen.findByRole('button', { name: 'تسجيل الدخول' })).toBeOnTheScreen();
  });
});

describe('an expired session', () => {
  beforeEach(async () => {
    await renderApp(fakeApi);
    await act(async () => fakeApi.revokeSessions());
  });

  it('returns to sign-in with an explanation', async () => {
    expect(await screen.findByText(/your drafts are saved/)).toBeOnTheScreen();
  });

  it('keeps the email', async () => {
    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('server address', () => {
  async function saveServerAddress(address: string) {
    await pressButton('Set server address');
    await fillField('Server address', address);
    await pressButton('Save');
  }

  beforeEach(() => renderApp(fakeApi, { isSignedIn: false, defaultServerUrl: '' }));

  it('is requested at sign-in when the build has no default', async () => {
    await submitSignIn();

    expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  });

  it('is used for the next sign-in', async () => {
    await saveServerAddress('inbox.test');

    await submitSignIn();

    await waitForPathname('/');
  });

  it('is refused without HTTPS', async () => {
    await saveServerAddress('http://inbox.test');

    expect(await screen.findByText(/Use a secure address/)).toBeOnTheScreen();
  });
});
