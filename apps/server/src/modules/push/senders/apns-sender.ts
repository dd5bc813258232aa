import type { ApnsEnvironment } from '@inbox/domain';
import apn, { type Provider, type ProviderOptions, type ProviderToken, type ResponseFailure } from '@parse/node-apn';
import type { PushNotification, PushResult, PushSender, PushTarget } from '../push-sender';

const THROTTLED_RETRY_DELAY_MS = 60_000;
const SERVER_ERROR_RETRY_DELAY_MS = 15 * 60_000;

type ApnsEndpoints = Record<ApnsEnvironment, Pick<ProviderOptions, 'address' | 'port' | 'ca'>>;

export const APPLE_ENDPOINTS: ApnsEndpoints = {
  production: { address: 'api.push.apple.com' },
  sandbox: { address: 'api.sandbox.push.apple.com' },
};

/** Sends to iOS devices over one HTTP/2 connection per APNs environment. */
export class ApnsSender implements PushSender {
  private readonly providers: Record<ApnsEnvironment, Provider>;

  constructor(
    token: ProviderToken,
    private readonly bundleId: string,
    endpoints: ApnsEndpoints,
  ) {
    // One immediate retry renews an expired provider token. The job queue schedules every other retry.
    const options = { token, connectionRetryLimit: 1 };
    this.providers = {
      production: new apn.Provider({ ...options, ...endpoints.production }),
      sandbox: new apn.Provider({ ...options, ...endpoints.sandbox }),
    };
  }

  async send(
    { token, apnsEnvironment }: PushTarget,
    { title, body, badgeCount, data }: PushNotification,
  ): Promise<PushResult> {
    const notification = new apn.Notification({
      topic: this.bundleId,
      pushType: 'alert',
      priority: 10,
      rawPayload: {
        aps: {
          alert: { title, body },
          sound: 'default',
          badge: badgeCount,
          'thread-id': data?.conversationId,
          category: data?.type,
        },
        // expo-notifications passes only a top-level `body` object to the app's tap handler.
        body: data ?? {},
      },
    });

    const [failure] = (await this.providers[apnsEnvironment].send(notification, token)).failed;
    return failure === undefined ? { outcome: 'sent' } : classifyFailure(failure);
  }
}

function classifyFailure({ status, response, error }: ResponseFailure): PushResult {
  if (typeof status !== 'number') {
    throw new Error('APNs request ended without a response', { cause: error });
  }
  if (status === 410) {
    const unregisteredAt = response?.timestamp === undefined ? null : new Date(Number(response.timestamp));
    return { outcome: 'unregistered', unregisteredAt };
  }
  if (status === 429) {
    return { outcome: 'retryable', retryDelayMs: THROTTLED_RETRY_DELAY_MS };
  }
  if (status >= 500) {
    return { outcome: 'retryable', retryDelayMs: SERVER_ERROR_RETRY_DELAY_MS };
  }
  return { outcome: 'rejected', reason: response?.reason ?? `status=${status}` };
}
