import { radius, size, spacing } from '@inbox/design-tokens';
import type { AccountDeletionPlan } from '@inbox/domain';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { serverApi } from '../../../store/server-api';
import { Skeleton, SkeletonGroup } from '../../../ui/feedback/skeleton';
import { ListRow } from '../../../ui/layout/list-row';
import { Sheet } from '../../../ui/sheets/sheet';
import { RequestErrorState } from '../../requests/request-error-state';
import { useOfflineReason } from '../../requests/use-offline-reason';
import { DeletionConfirmation } from './deletion-confirmation';
import { findSuccessor, SuccessorPicker, type SuccessorIds } from './successor-picker';

const { useGetAccountDeletionPlanQuery } = serverApi.injectEndpoints({
  endpoints: (builder) => ({
    getAccountDeletionPlan: builder.query<AccountDeletionPlan, void>({
      query: () => ({ path: '/me/deletion-plan' }),
      providesTags: ['members'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation('settings');
  const offlineReason = useOfflineReason();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Trash}
        label={t('deletion.action')}
        isDestructive
        disabledReason={offlineReason}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} accessibilityLabel={t('deletion.action')}>
        <DeletionSteps onClose={() => setIsSheetOpen(false)} />
      </Sheet>
    </>
  );
}

/** Asks for a successor in each workspace that needs one, and then for the confirmation. */
function DeletionSteps({ onClose }: { onClose: () => void }): ReactNode {
  const { data: plan, error, isFetching, refetch } = useGetAccountDeletionPlanQuery();
  const [successorIds, setSuccessorIds] = useState<SuccessorIds>({});

  if (!plan) {
    return error && !isFetching ? <RequestErrorState error={error} onRetry={refetch} /> : <DeletionSkeleton />;
  }

  const nextWorkspace = plan.workspaces.find(
    (workspace) => workspace.outcome === 'successor_required' && !findSuccessor(workspace, successorIds),
  );
  if (nextWorkspace) {
    return (
      <SuccessorPicker
        workspace={nextWorkspace}
        onSelect={(userId) => setSuccessorIds({ ...successorIds, [nextWorkspace.id]: userId })}
      />
    );
  }
  return (
    <DeletionConfirmation
      plan={plan}
      successorIds={successorIds}
      onChangeSuccessor={(workspaceId) => setSuccessorIds({ ...successorIds, [workspaceId]: undefined })}
      onClose={onClose}
    />
  );
}

function DeletionSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={52} height={52} />
      <Skeleton width="60%" height={20} />
      <Skeleton />
      <Skeleton width="80%" />
      <Skeleton height={size.button} radius={radius.field} style={styles.skeletonField} />
      <Skeleton height={size.button} radius={radius.field} />
      <Skeleton height={size.button} radius={radius.field} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, paddingTop: spacing.xs },
  skeletonField: { marginTop: spacing.xxxl },
});
