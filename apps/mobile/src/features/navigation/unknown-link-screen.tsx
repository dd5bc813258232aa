import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { router } from 'expo-router';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspaceId } from '../../store/workspaces/workspaces-slice';
import { EmptyState } from '../../ui/feedback/empty-state';
import { OverflowScrollView } from '../../ui/layout/overflow-scroll-view';
import { Screen } from '../../ui/layout/screen';
import { useIsSignedIn } from '../auth/use-is-signed-in';

export function UnknownLinkScreen(): ReactNode {
  const { t } = useTranslation('errors');
  const isSignedIn = useIsSignedIn();
  const signedInPath = useAppSelector(selectCurrentWorkspaceId) === undefined ? '/choose-workspace' : '/';
  const homePath = isSignedIn ? signedInPath : '/sign-in';

  return (
    <Screen>
      <OverflowScrollView>
        <EmptyState
          icon={Unlink}
          title={t('unknownLink.title')}
          message={t('unknownLink.message')}
          action={{ label: t('unknownLink.action'), onPress: () => router.dismissTo(homePath) }}
        />
      </OverflowScrollView>
    </Screen>
  );
}
