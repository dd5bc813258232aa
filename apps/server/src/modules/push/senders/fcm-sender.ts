import { JWT } from 'google-auth-library';
import { z } from 'zod';
import type { PushNotification, PushResult, PushSender, PushTarget } from '../push-sender';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The notification channel that the Android app creates. */
const ANDROID_CHANNEL_ID = 'messages';
const REQUEST_TIMEOUT_MS = 10_000;
const QUOTA_RETRY_DELAY_MS = 60_000;
const SERVER_ERROR_RETRY_DELAY_MS = 10_000;

const errorResponseSchema = z.object({
  error: z.object({ details: z.array(z.object({ errorCode: z.string().optional() })) }),
});

interface FcmCredentials {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

/** Sends to Android devices through the FCM HTTP v1 API. */
export class FcmSender implements PushSender {
  private authClient: JWT;

  constructor(
    private readonly credentials: FcmCredentials,
    private readonly fetchImplementation: typeof fetch,
  ) {
    this.authClient = this.createAuthClient();
  }

  async send({ token }: PushTarget, notification: PushNotification): Promise<PushResult> {
    const response = await this.postMessage(token, notification);
    if (response.status !== 401) {
      return classifyResponse(response);
    }

    // The access token was revoked before its expiry. A new client has no cached token.
    await response.body?.cancel();
    this.authClient = this.createAuthClient();
    return classifyResponse(await this.postMessage(token, notification));
  }

  /** Application default credentials are never used, because their lookup requests a metadata address. */
  private createAuthClient(): JWT {
    return new JWT({
      email: this.credentials.clientEmail,
      key: this.credentials.privateKey,
      scopes: MESSAGING_SCOPE,
      transporterOptions: { fetchImplementation: this.fetchImplementation, timeout: REQUEST_TIMEOUT_MS },
    });
  }

  private async postMessage(token: string, { title, body, data }: PushNotification): Promise<Response> {
    const message = {
      token,
      notification: { title, body },
      // expo-notifications parses `data.body` as JSON and passes it to the app's tap handler.
      data: { body: JSON.stringify(data ?? {}) },
      android: { priority: 'high', notification: { channel_id: ANDROID_CHANNEL_ID, tag: data?.conversationId } },
    };
    const headers = await this.authClient.getRequestHeaders();
    headers.set('Content-Type', 'application/json');

    return this.fetchImplementation(
      `https://fcm.googleapis.com/v1/projects/${this.credentials.projectId}/messages:send`,
      {
        method: 'POST',
        headers,
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      },
    );
  }
}

async function classifyResponse(response: Response): Promise<PushResult> {
  const body: unknown = await response.json().catch(() => null);
  if (response.ok) {
    return { outcome: 'sent' };
  }
  if (response.status === 429 || response.status >= 500) {
    const minDelayMs = response.status === 429 ? QUOTA_RETRY_DELAY_MS : SERVER_ERROR_RETRY_DELAY_MS;
    const retryAfterSec = Number(response.headers.get('Retry-After')) || 0;
    return { outcome: 'retryable', retryDelayMs: Math.max(minDelayMs, retryAfterSec * 1000) };
  }

  const details = errorResponseSchema.safeParse(body).data?.error.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode !== undefined)?.errorCode;
  if (errorCode === 'UNREGISTERED') {
    return { outcome: 'unregistered', unregisteredAt: null };
  }
  return { outcome: 'rejected', reason: errorCode ?? `status=${response.status}` };
}
