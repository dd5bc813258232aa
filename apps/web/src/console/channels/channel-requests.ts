import type { ConnectionTestResult, UpdateChannelRequest } from '@inbox/domain';
import { channels } from '../../i18n/en/channels';
import { i18n } from '../../i18n/i18n';
import { isKeyOf } from '../../i18n/is-key-of';
import { LONG_REQUEST_TIMEOUT_MS, type WorkspaceApi } from '../data/workspace-api';

export function updateChannel(api: WorkspaceApi, channelId: string, body: UpdateChannelRequest): Promise<unknown> {
  return api.sendRequest(`/admin/channels/${channelId}`, { method: 'PATCH', body });
}

export function testConnection(api: WorkspaceApi, channelId: string): Promise<ConnectionTestResult> {
  return api.sendRequest(`/admin/channels/${channelId}/test`, { method: 'POST', timeout: LONG_REQUEST_TIMEOUT_MS });
}

/** Explains the delivery error code of a failed connection test or template synchronization. */
export function describeProviderError(errorCode: string): string {
  const key = isKeyOf(channels.providerErrors, errorCode) ? errorCode : 'provider_rejected';
  return i18n.t(`channels.providerErrors.${key}`);
}
