import { getClientNetwork, type RateLimit } from './rate-limits';

/** Keyed by email, not by user ID, so that an unknown email is limited exactly like an account. */
export function getPasswordFailureLimit(email: string): RateLimit {
  return { key: `password-failure:${email}`, maxAttempts: 10, windowMinutes: 15 };
}

export function getAddressFailureLimit(clientAddress: string): RateLimit {
  return { key: `address-failure:${getClientNetwork(clientAddress)}`, maxAttempts: 100, windowMinutes: 15 };
}

export function getCodeFailureLimits(email: string, clientAddress: string): RateLimit[] {
  return [getAddressFailureLimit(clientAddress), { key: `code-failure:${email}`, maxAttempts: 5, windowMinutes: 15 }];
}

export function getResetRequestLimits(email: string, clientAddress: string): RateLimit[] {
  return [
    { key: `address-reset-request:${getClientNetwork(clientAddress)}`, maxAttempts: 100, windowMinutes: 60 },
    { key: `reset-request:${email}`, maxAttempts: 5, windowMinutes: 60 },
  ];
}

export function getInvitationLimit(workspaceId: string): RateLimit {
  return { key: `invitation:${workspaceId}`, maxAttempts: 200, windowMinutes: 60 };
}
