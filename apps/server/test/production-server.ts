/** The production bundle reads `.env`. Empty values override that file, so that no mail or push reaches a real service. */
export const DISABLED_SERVICE_VARIABLES = { SMTP_URL: '', FCM_SERVICE_ACCOUNT_FILE: '', APNS_KEY_FILE: '' };

export async function isServerHealthy(serverUrl: string): Promise<boolean> {
  const response = await fetch(`${serverUrl}/health`).catch(() => null);
  return response?.ok ?? false;
}
