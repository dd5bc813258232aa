import {
  getVisitorUploadKind,
  type SendVisitorMessageRequest,
  type VisitorHistory,
  type VisitorMessage,
  type VisitorSession,
  type VisitorUpload,
} from '@inbox/domain';
import { ofetch } from 'ofetch';
import { createAuthorizationHeader } from '../../api/authorization';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

export interface VisitorApi {
  createSession: () => Promise<VisitorSession>;
  fetchHistory: (visitorToken: string, cursor?: string) => Promise<VisitorHistory>;
  sendMessage: (visitorToken: string, request: SendVisitorMessageRequest) => Promise<VisitorMessage>;
  uploadFile: (visitorToken: string, file: File) => Promise<VisitorUpload>;
}

export function createVisitorApi(serverUrl: string, channelId: string): VisitorApi {
  const sendRequest = ofetch.create({ baseURL: `${serverUrl}/webchat`, timeout: REQUEST_TIMEOUT_MS, retry: false });
  return {
    createSession: () => sendRequest(`/channels/${channelId}/sessions`, { method: 'POST' }),
    fetchHistory: (visitorToken, cursor) =>
      sendRequest('/messages', { headers: createAuthorizationHeader(visitorToken), query: { cursor } }),
    sendMessage: (visitorToken, body) =>
      sendRequest('/messages', { method: 'POST', headers: createAuthorizationHeader(visitorToken), body }),
    uploadFile: (visitorToken, file) => {
      const body = new FormData();
      body.append('file', file);
      return sendRequest('/media', {
        method: 'POST',
        headers: createAuthorizationHeader(visitorToken),
        query: { kind: getVisitorUploadKind(file.type, file.size) },
        timeout: UPLOAD_TIMEOUT_MS,
        body,
      });
    },
  };
}
