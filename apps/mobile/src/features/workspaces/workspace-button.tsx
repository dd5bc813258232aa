import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectCurrentWorkspace } from '../../store/workspaces/workspaces-slice';
import { FilterChip } from '../../ui/controls/filter-chip';
import { WorkspaceAvatar } from './workspace-avatar';

/** Shows the current workspace, and opens the switcher. */
export function WorkspaceButton(): ReactNode {
  const { t } = useTranslation('workspaces');
  const workspace = useAppSelector(selectCurrentWorkspace);
  if (!workspace) {
    return null;
  }
  return (
    <FilterChip
      label={workspace.name}
      aria-label={t('switchFrom', { workspaceName: workspace.name })}
      leading={<WorkspaceAvatar workspace={workspace} size={24} />}
      hasMenu
      onPress={() => router.navigate('/workspaces')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
});
