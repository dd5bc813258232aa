import { isRetryableError } from '../../api/api-error';
import { connectionChanged } from '../connection/connection-slice';
import type { AppThunk } from '../store-types';

/** Runs refetches that no screen awaits. It never rejects: after a retryable failure, the next poll refetches. */
export function runInBackground(...refetches: AppThunk<Promise<unknown>>[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const results = await Promise.allSettled(refetches.map((refetch) => dispatch(refetch)));
    if (results.some((result) => result.status === 'rejected' && isRetryableError(result.reason))) {
      dispatch(connectionChanged({ hasSyncFailed: true }));
    }
  };
}
