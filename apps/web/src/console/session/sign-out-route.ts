import { redirect, type RouteObject } from 'react-router';
import { consoleAuthClient } from './console-auth-client';

export const SIGN_OUT_PATH = '/sign-out';

/** Signing out is a navigation, so that a page with unsaved changes can block it. */
export const signOutRoute: RouteObject = {
  path: SIGN_OUT_PATH,
  loader: () => redirect('/'),
  action() {
    void consoleAuthClient.signOut();
    return redirect('/');
  },
};
