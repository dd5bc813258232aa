import { hasErrorCode, isConnectionError } from '../../api/api-error';
import type { HttpRequest } from '../../api/http';
import { connectionChanged, selectIsOffline } from '../connection/connection-slice';
import type { AppThunk } from '../store-types';
import { selectCurrentWorkspaceId } from '../workspaces/workspaces-slice';
import { responseCached, responsesEvicted, selectCachedResponse, selectResponseKey } from './response-cache-slice';

export interface QueryRequest extends HttpRequest {
  /** Sends no access token. */
  isPublic?: boolean;
  /** Follows `nextCursor`, and returns the items of every page as one array. */
  allPages?: boolean;
}

function sendQuery({ isPublic, allPages, ...request }: QueryRequest): AppThunk<Promise<unknown>> {
  return (_dispatch, getState, { api }) => {
    if (isPublic) {
      return api.requestPublic(request);
    }
    const workspaceRequest = { ...request, workspaceId: selectCurrentWorkspaceId(getState()) };
    return allPages ? api.requestAllPages(workspaceRequest) : api.request(workspaceRequest);
  };
}

/** Searches are excluded, because each keystroke would evict a more useful response. */
function isCacheable({ method = 'GET', query = {}, isPublic }: QueryRequest): boolean {
  const isSearch = 'search' in query && Boolean(query.search);
  return method === 'GET' && !isPublic && !isSearch;
}

/** Sends a request for RTK Query. While the server is unreachable, a GET request returns its last response. */
export function executeQuery(request: QueryRequest): AppThunk<Promise<unknown>> {
  return async (dispatch, getState) => {
    if (!isCacheable(request)) {
      return dispatch(sendQuery(request));
    }
    const key = selectResponseKey(getState(), request);
    const cachedData = selectCachedResponse(getState(), request);

    if (cachedData === undefined || !selectIsOffline(getState())) {
      try {
        const data = await dispatch(sendQuery(request));
        dispatch(responseCached({ key, data, receivedAtMs: Date.now() }));
        return data;
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          dispatch(responsesEvicted({ keyPrefix: key }));
        }
        if (cachedData === undefined || !isConnectionError(error)) {
          throw error;
        }
      }
    }
    dispatch(connectionChanged({ hasSyncFailed: true }));
    return cachedData;
  };
}
