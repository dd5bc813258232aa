import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { WORKSPACE_ID } from '../../../../test/factories';
import { createErrorResponse, PASSWORD, setUpFakeApi } from '../../../../test/fake-api';
import { renderApp } from '../../../../test/render-app';
import { stubRoute } from '../../../../test/stub-route';
import { fillField, pressButton, waitForPathname } from '../../../../test/user-actions';

const EMAIL = 'sara@example.com';
const CODE = '12345678';

const fakeApi = setUpFakeApi();

describe('password reset', () => {
  let resetRequests;
  let confirmations;

  async function submitCode(code = CODE) {
    await fillField('Code', code);
    await pressButton('Continue');
  }

  async function submitNewPassword(password = PASSWORD) {
    await fillField('New password', password);
    await pressButton('Save password');
  }

  beforeEach(async () => {
    resetRequests = stubRoute(fakeApi, 'post', '/auth/reset');
    confirmations = stubRoute(fakeApi, 'post', '/auth/reset/confirm');
    stubRoute(fakeApi, 'post', '/auth/reset/verify');
    await renderApp(fakeApi, { isSignedIn: false });
    await fillField('Email', EMAIL);
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await screen.findByText('Check your email');
  });

  it('requests a code for the email of the sign-in form', () => {
    expect(resetRequests).toEqual([{ email: EMAIL, locale: 'en' }]);
  });

  it('requests another code', async () => {
    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way');
    expect(resetRequests).toHaveLength(2);
  });

  it('explains a wrong code', async () => {
    stubRoute(fakeApi, 'post', '/auth/reset/verify', () => createErrorResponse(400, 'invalid_code'));

    await submitCode();

    expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  });

  it('accepts a code in Arabic-Indic digits', async () => {
    await submitCode('١٢٣٤ ٥٦٧٨');
    await submitNewPassword();

    await screen.findByText('Password changed');
    expect(confirmations).toEqual([{ email: EMAIL, code: CODE, password: PASSWORD }]);
  });

  it.each([
    ['short', 'Use at least 8 characters.'],
    ['ك'.repeat(37), 'This password is too long. Choose a shorter one.'],
  ])('refuses the password %s', async (password, expectedMessage) => {
    await submitCode();

    await submitNewPassword(password);

    expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  });

  it('restarts when the code expires before the password is saved', async () => {
    stubRoute(fakeApi, 'post', '/auth/reset/confirm', () => createErrorResponse(400, 'invalid_code'));
    await submitCode();
    await submitNewPassword();

    await pressButton('Start again');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });

  it('signs in with the new password', async () => {
    await submitCode();
    await submitNewPassword();

    await pressButton('Continue');

    await waitForPathname('/');
  });
});

describe('invitation', () => {
  async function submitInvitation({ requiresPassword }) {
    stubRoute(fakeApi, 'post', '/auth/invitation/verify', () =>
      HttpResponse.json({ workspaceId: WORKSPACE_ID, workspaceName: 'Oud & Amber', requiresPassword }),
    );
    const acceptances = stubRoute(fakeApi, 'post', '/auth/invitation/accept');
    await fillField('Code', CODE);
    await pressButton('Continue');
    return acceptances;
  }

  it('sets the password of a new account', async () => {
    await renderApp(fakeApi, { isSignedIn: false });
    await pressButton('I have an invitation code');
    await fillField('Email', EMAIL);
    const acceptances = await submitInvitation({ requiresPassword: true });

    await fillField('New password', PASSWORD);
    await pressButton('Join workspace');

    await screen.findByText('Welcome to the team');
    expect(acceptances).toEqual([{ email: EMAIL, code: CODE, password: PASSWORD }]);
  });

  it('adds a signed-in account without asking for a password', async () => {
    await renderApp(fakeApi, { path: '/workspaces' });
    await pressButton('Use an invitation code');

    const acceptances = await submitInvitation({ requiresPassword: false });

    await screen.findByText('Welcome to the team');
    expect(acceptances).toEqual([{ email: EMAIL, code: CODE }]);
  });
});
