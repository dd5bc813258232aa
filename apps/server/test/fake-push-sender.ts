import type { PushNotification, PushResult, PushSender, PushTarget } from '../src/modules/push/push-sender';

export class FakePushSender implements PushSender {
  readonly sentPushes: { token: string; notification: PushNotification }[] = [];

  send({ token }: PushTarget, notification: PushNotification): Promise<PushResult> {
    this.sentPushes.push({ token, notification });
    return Promise.resolve({ outcome: 'sent' });
  }
}
