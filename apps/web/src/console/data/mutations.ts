import { useMutation, useQueryClient, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query';
import { useConsoleSession } from '../session/console-context';
import { createWorkspaceApi, type WorkspaceApi } from './workspace-api';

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
