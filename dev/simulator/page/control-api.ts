import {
  MutationCache,
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { ofetch, type FetchError } from 'ofetch';

const POLL_INTERVAL_MS = 1000;

export const CONTROL_PATH = '/control';

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { refetchInterval: POLL_INTERVAL_MS, retry: false, networkMode: 'always' },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});

export function useControlQuery<Result>(path: string): UseQueryResult<Result> {
  return useQuery({ queryKey: [path], queryFn: () => ofetch<Result>(path, { baseURL: CONTROL_PATH }) });
}

export function useControlMutation<Body extends object, Result = unknown>(
  method: 'POST' | 'PATCH',
  path: string,
): UseMutationResult<Result, FetchError<{ message: string }>, Body> {
  return useMutation({ mutationFn: (body: Body) => ofetch<Result>(path, { baseURL: CONTROL_PATH, method, body }) });
}
