import { spacing } from '@inbox/design-tokens';
import { router, useFocusEffect } from 'expo-router';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import Store from 'lucide-react-native/icons/store';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectCurrentUser } from '../../store/auth/auth-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runInBackground } from '../../store/sync/run-in-background';
import { refreshWorkspaces } from '../../store/workspaces/workspace-thunks';
import { selectCurrentWorkspaceId, selectWorkspaces, workspaceSelected } from '../../store/workspaces/workspaces-slice';
import { EmptyState } from '../../ui/feedback/empty-state';
import { NavigationHeader } from '../../ui/layout/headers';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { MAX_PINNED_FONT_SCALE, Text } from '../../ui/text/text';
import { navigateToInbox } from '../navigation/navigate-to-inbox';
import { OfflineBanner } from '../requests/offline-banner';
import { useErrorToast } from '../requests/use-error-toast';
import { DeleteAccountRow } from '../settings/account/delete-account-row';
import { SignOutRow } from '../settings/account/sign-out-row';
import { WorkspaceCard } from './workspace-card';

export function WorkspacesScreen(): ReactNode {
  const { t } = useTranslation('workspaces');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const showErrorToast = useErrorToast();
  const email = useAppSelector(selectCurrentUser)?.email ?? '';
  const workspaces = useAppSelector(selectWorkspaces);
  const currentWorkspaceId = useAppSelector(selectCurrentWorkspaceId);
  const hasCurrentWorkspace = currentWorkspaceId !== undefined;

  // Only the current workspace's unread count is kept up to date by the WebSocket.
  useFocusEffect(useCallback(() => void dispatch(runInBackground(refreshWorkspaces())), [dispatch]));

  function openWorkspace(workspaceId: string): void {
    dispatch(workspaceSelected(workspaceId));
    // For the first selection, the route guard opens the inbox.
    if (hasCurrentWorkspace) {
      navigateToInbox();
    }
  }

  return (
    <Screen background="backgroundGrouped">
      {hasCurrentWorkspace && <NavigationHeader />}
      <OfflineBanner />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {workspaces.length === 0 ? (
          <EmptyState
            icon={Store}
            title={t('empty.title')}
            message={t('empty.message', { email })}
            action={{
              label: t('empty.refresh'),
              onPress: () => void dispatch(refreshWorkspaces()).catch(showErrorToast),
            }}
          />
        ) : (
          <View style={[styles.list, !hasCurrentWorkspace && styles.listWithoutHeader]}>
            <View style={styles.heading}>
              <Text role="heading" variant="display">
                {t('title')}
              </Text>
              <Text color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {t('signedInAs', { email })}
              </Text>
            </View>
            {workspaces.map((workspace) => (
              <WorkspaceCard
                key={workspace.id}
                workspace={workspace}
                isCurrent={workspace.id === currentWorkspaceId}
                onPress={() => openWorkspace(workspace.id)}
              />
            ))}
          </View>
        )}
        {/* Settings cannot be reached without a workspace, so the account actions appear here. */}
        <ListGroup>
          <ListRow icon={MailPlus} label={t('join')} hasChevron onPress={() => router.navigate('/join-workspace')} />
          {!hasCurrentWorkspace && <SignOutRow />}
          {workspaces.length === 0 && <DeleteAccountRow />}
        </ListGroup>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xxl, paddingHorizontal: spacing.lg },
  list: { flexGrow: 1, gap: 10, paddingTop: spacing.sm },
  listWithoutHeader: { paddingTop: spacing.xxxl },
  heading: { gap: 6, padding: spacing.xs, paddingBottom: 10 },
});
