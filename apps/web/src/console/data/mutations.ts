import { notifications } from '@mantine/notifications';
import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { describeError } from '../../i18n/describe-error';
import { useConsoleSession } from '../session/console-context';
import { createWorkspaceApi, type WorkspaceApi } from './workspace-api';

const FAILURE_TOAST_DURATION_MS = 8000;

/** Stays pending until the visible data is loaded again, so that a closing dialog reveals the change. */
export function useWorkspaceMutation<Variables = void, Result = unknown>(
  sendChange: (api: WorkspaceApi, variables: Variables) => Promise<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'> = {},
): UseMutationResult<Result, Error, Variables> {
  const { workspace } = useConsoleSession();
  const queryClient = useQueryClient();
  return useMutation({
    ...callbacks,
    mutationFn: async (variables) => {
      const result = await sendChange(createWorkspaceApi(workspace.id), variables);
      // A form must not start from data that was cached before the change.
      queryClient.removeQueries({ type: 'inactive' });
      await queryClient.invalidateQueries();
      return result;
    },
  });
}

export function showSuccessToast(message: string): void {
  notifications.show({ message, color: 'var(--success)', withCloseButton: false });
}

export function showFailureToast(message: string): void {
  notifications.show({ message, color: 'var(--danger)', withCloseButton: false, autoClose: FAILURE_TOAST_DURATION_MS });
}

export function showErrorToast(error: Error): void {
  showFailureToast(describeError(error));
}
