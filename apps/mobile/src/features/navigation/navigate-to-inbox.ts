import { router } from 'expo-router';

/** Closes every screen above the tabs, so that Back cannot return to another workspace's data. */
export function navigateToInbox(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.navigate('/');
}
