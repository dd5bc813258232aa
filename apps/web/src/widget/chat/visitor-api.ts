import {
  getVisitorUploadKind,
  type SendVisitorMessageRequest,
  type VisitorHistory,
  type VisitorMessage,
  type VisitorSession,
  type VisitorUpload,
} from '@inbox/domain';
import { createAuthorizationHeader } from '../../api/authorization';
import { sendRequest } from '../../api/send-request';

const UPLOAD_TIMEOUT_MS = 300_000;

export interface VisitorApi {
  createSession: () => Promise<VisitorSession>;
  fetchHistory: (visitorToken: string, cursor?: string) => Promise<VisitorHistory>;
  sendMessage: (visitorToken: string, request: SendVisitorMessageRequest) => Promise<VisitorMessage>;
  uploadFile: (visitorToken: string, file: File) => Promise<VisitorUpload>;
}

export function createVisitorApi(serverUrl: string, channelId: string): VisitorApi {
  const sendWebchatRequest = sendRequest.create({ baseURL: `${serverUrl}/webchat` });
  return {
    createSession: () => sendWebchatRequest(`/channels/${channelId}/sessions`, { method: 'POST' }),
    fetchHistory: (visitorToken, cursor) =>
      sendWebchatRequest('/messages', { headers: createAuthorizationHeader(visitorToken), query: { cursor } }),
    sendMessage: (visitorToken, body) =>
      sendWebchatRequest('/messages', { method: 'POST', headers: createAuthorizationHeader(visitorToken), body }),
    uploadFile: (visitorToken, file) => {
      const body = new FormData();
      body.append('file', file);
      return sendWebchatRequest('/media', {
        method: 'POST',
        headers: createAuthorizationHeader(visitorToken),
        query: { kind: getVisitorUploadKind(file.type, file.size) },
        timeout: UPLOAD_TIMEOUT_MS,
        body,
      });
    },
  };
}
