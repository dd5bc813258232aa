import type { HttpHeaders } from '../../api/http';
import type { AppThunk } from '../store-types';

/** Runs a native file transfer against `path` on the server, and repeats it with a refreshed token after a 401. */
export function runAuthorizedTransfer<Response extends { status: number }>(
  path: string,
  transfer: (request: { url: string; headers: HttpHeaders }) => Promise<Response>,
): AppThunk<Promise<Response>> {
  return (_dispatch, _getState, { api }) =>
    api.sendAuthorized(undefined, (serverUrl, headers) => transfer({ url: `${serverUrl}${path}`, headers }));
}
