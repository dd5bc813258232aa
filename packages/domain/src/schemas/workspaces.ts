import { getCountries } from 'libphonenumber-js';
import { z } from 'zod';
import { newPasswordSchema } from './auth';
import { emailSchema, idSchema, nameSchema, timestampSchema } from './common';
import { languageSchema } from './users';

/** Counts stop at this value, which clients show as "99+". */
export const MAX_REPORTED_COUNT = 100;

export const roleSchema = z.enum(['admin', 'agent']);
export type Role = z.infer<typeof roleSchema>;

export const agentVisibilitySchema = z.enum(['all', 'own_and_unassigned']);
export type AgentVisibility = z.infer<typeof agentVisibilitySchema>;

export const countrySchema = z.enum(getCountries(), 'Expected an ISO 3166-1 alpha-2 country code, such as SA');
export type Country = z.infer<typeof countrySchema>;

const notificationSettingsSchema = z.object({ notifyNewMessage: z.boolean(), notifyAssigned: z.boolean() });

/** A workspace together with the requesting user's membership. */
export const workspaceSchema = z.object({
  id: idSchema,
  name: z.string(),
  country: countrySchema,
  agentVisibility: agentVisibilitySchema,
  createdAt: timestampSchema,
  role: roleSchema,
  unreadCount: z.int().min(0).max(MAX_REPORTED_COUNT),
  ...notificationSettingsSchema.shape,
});
export type Workspace = z.infer<typeof workspaceSchema>;

export const updateWorkspaceSchema = z
  .object({ name: nameSchema, country: countrySchema, agentVisibility: agentVisibilitySchema })
  .partial();
export type UpdateWorkspaceRequest = z.infer<typeof updateWorkspaceSchema>;

export const updateMembershipSchema = notificationSettingsSchema.partial();
export type UpdateMembershipRequest = z.infer<typeof updateMembershipSchema>;

/** Former members are listed too, with `active: false`, because their messages remain. */
export const memberSchema = z.object({
  userId: idSchema,
  displayName: z.string().nullable().describe('Null after the account is deleted.'),
  avatarUrl: z.string().nullable(),
  role: roleSchema,
  active: z.boolean(),
  openConversationCount: z.int().min(0).max(MAX_REPORTED_COUNT),
});
export type Member = z.infer<typeof memberSchema>;

/** A member or a pending invitation, as administrators see it. */
export const teamMemberSchema = z.object({
  id: idSchema.describe('The user ID, or the invitation ID while `status` is `invited`.'),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  status: z.enum(['active', 'invited']),
  createdAt: timestampSchema,
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

export const createTeamMemberSchema = z.object({
  email: emailSchema,
  displayName: nameSchema,
  role: roleSchema,
  password: newPasswordSchema.optional().describe('Without a password, the server emails an invitation.'),
  locale: languageSchema.optional().describe('Language of the invitation email.'),
});
export type CreateTeamMemberRequest = z.infer<typeof createTeamMemberSchema>;

export const updateTeamMemberSchema = z.object({ role: roleSchema });
export type UpdateTeamMemberRequest = z.infer<typeof updateTeamMemberSchema>;

/** Optional services, each of which is disabled until the operator configures it. */
export const serverFeaturesSchema = z.object({
  mail: z.boolean(),
  androidPush: z.boolean(),
  iosPush: z.boolean(),
  mediaConversion: z.boolean(),
});
export type ServerFeatures = z.infer<typeof serverFeaturesSchema>;
