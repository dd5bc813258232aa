import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Configuration } from '../../../configuration';
import { StartupError } from '../../../startup-error';
import type { PushSender, PushSenders } from '../push-sender';
import { ApnsSender, APPLE_ENDPOINTS } from './apns-sender';
import { FcmSender } from './fcm-sender';

const serviceAccountSchema = z.object({ project_id: z.string(), client_email: z.string(), private_key: z.string() });

export async function createPushSenders(configuration: Configuration): Promise<PushSenders> {
  return { android: await createFcmSender(configuration), ios: await createApnsSender(configuration) };
}

async function createFcmSender({ FCM_SERVICE_ACCOUNT_FILE }: Configuration): Promise<PushSender | null> {
  if (FCM_SERVICE_ACCOUNT_FILE === undefined) {
    return null;
  }

  try {
    const account = serviceAccountSchema.parse(JSON.parse(await readFile(FCM_SERVICE_ACCOUNT_FILE, 'utf8')));
    assertKeyType(account.private_key, 'rsa');
    return new FcmSender(
      { projectId: account.project_id, clientEmail: account.client_email, privateKey: account.private_key },
      fetch,
    );
  } catch {
    // The cause is omitted, because a JSON syntax error quotes the file's content.
    throw new StartupError(
      `Cannot read a Firebase service account key from ${FCM_SERVICE_ACCOUNT_FILE}. Correct FCM_SERVICE_ACCOUNT_FILE.`,
    );
  }
}

async function createApnsSender(configuration: Configuration): Promise<PushSender | null> {
  const { APNS_KEY_FILE, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_BUNDLE_ID: bundleId } = configuration;
  if (APNS_KEY_FILE === undefined) {
    return null;
  }
  if (keyId === undefined || teamId === undefined || bundleId === undefined) {
    throw new StartupError('APNS_KEY_FILE is set, so also set APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID.');
  }

  try {
    const key = await readFile(APNS_KEY_FILE);
    assertKeyType(key, 'ec');
    return new ApnsSender({ key, keyId, teamId }, bundleId, APPLE_ENDPOINTS);
  } catch {
    throw new StartupError(`Cannot read an APNs .p8 signing key from ${APNS_KEY_FILE}. Correct APNS_KEY_FILE.`);
  }
}

function assertKeyType(privateKey: string | Buffer, expectedType: 'rsa' | 'ec'): void {
  if (createPrivateKey(privateKey).asymmetricKeyType !== expectedType) {
    throw new Error(`Expected a private key with type=${expectedType}`);
  }
}
