import type { ServerFeatures } from '@inbox/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConsoleSession } from '../session/console-context';
import { createWorkspaceApi, type ListItemsByPath, type WorkspaceApi } from './workspace-api';

/** Channel health, template statuses and invitations change without the administrator's action. */
const REFETCH_INTERVAL_MS = 15_000;

export function useWorkspaceQuery<Data>(
  queryName: string,
  fetchData: (api: WorkspaceApi) => Promise<Data>,
): UseQueryResult<Data> {
  const { workspace } = useConsoleSession();
  return useQuery({
    queryKey: [workspace.id, queryName],
    queryFn: () => fetchData(createWorkspaceApi(workspace.id)),
    refetchInterval: ({ state }) => state.data !== undefined && REFETCH_INTERVAL_MS,
  });
}

export function useList<Path extends keyof ListItemsByPath>(path: Path): UseQueryResult<ListItemsByPath[Path][]> {
  return useWorkspaceQuery(path, (api) => api.fetchList(path));
}

export function useServerFeatures(): UseQueryResult<ServerFeatures> {
  return useWorkspaceQuery('features', (api) => api.sendRequest<ServerFeatures>('/admin/features'));
}

/** True until the server has reported otherwise. */
export function useIsMailEnabled(): boolean {
  return useServerFeatures().data?.mail ?? true;
}
