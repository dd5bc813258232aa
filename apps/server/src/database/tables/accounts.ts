import type {
  AgentVisibility,
  ApnsEnvironment,
  Country,
  DevicePlatform,
  Language,
  LocalePreference,
  Role,
  ThemePreference,
} from '@inbox/domain';
import type { Generated, Selectable } from 'kysely';

export interface AccountTables {
  /** Account deletion sets `email`, `displayName` and `passwordHash` to null and keeps the row. */
  users: {
    id: Generated<string>;
    email: string | null;
    displayName: string | null;
    avatarUrl: string | null;
    passwordHash: string | null;
    locale: Generated<LocalePreference>;
    theme: Generated<ThemePreference>;
    emailVerifiedAt: Date | null;
    createdAt: Generated<Date>;
    deletedAt: Date | null;
  };
  workspaces: {
    id: Generated<string>;
    name: string;
    country: Country;
    agentVisibility: Generated<AgentVisibility>;
    createdAt: Generated<Date>;
  };
  memberships: {
    workspaceId: string;
    userId: string;
    role: Role;
    notifyNewMessage: Generated<boolean>;
    notifyAssigned: Generated<boolean>;
    createdAt: Generated<Date>;
    removedAt: Date | null;
  };
  authSessions: {
    id: Generated<string>;
    userId: string;
    refreshTokenHash: Buffer;
    /** Accepted again after a rotation, because the client may not have received the response. */
    previousRefreshTokenHash: Buffer | null;
    expiresAt: Date;
    createdAt: Generated<Date>;
  };
  accessTokens: {
    tokenHash: Buffer;
    authSessionId: string;
    expiresAt: Date;
  };
  deviceTokens: {
    token: string;
    authSessionId: string;
    platform: DevicePlatform;
    apnsEnvironment: ApnsEnvironment;
    locale: Language;
    updatedAt: Date;
  };
  passwordResetCodes: {
    userId: string;
    codeHash: Buffer;
    expiresAt: Date;
  };
  invitations: {
    id: Generated<string>;
    workspaceId: string;
    email: string;
    displayName: string;
    role: Role;
    codeHash: Buffer;
    expiresAt: Date;
    createdAt: Generated<Date>;
  };
  rateLimitCounters: {
    keyHash: Buffer;
    attemptCount: number;
    expiresAt: Date;
  };
}

export type UserRow = Selectable<AccountTables['users']>;
export type InvitationRow = Selectable<AccountTables['invitations']>;
export type DeviceRow = Selectable<AccountTables['deviceTokens']>;
