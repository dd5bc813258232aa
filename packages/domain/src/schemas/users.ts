import { z } from 'zod';
import { idSchema, nameSchema } from './common';

export const languageSchema = z.enum(['ar', 'en']);
export type Language = z.infer<typeof languageSchema>;

export const localePreferenceSchema = z.enum(['ar', 'en', 'system']);
export type LocalePreference = z.infer<typeof localePreferenceSchema>;

export const themePreferenceSchema = z.enum(['light', 'dark', 'system']);
export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  locale: localePreferenceSchema,
  theme: themePreferenceSchema,
});
export type User = z.infer<typeof userSchema>;

export const updateUserSchema = z
  .object({ displayName: nameSchema, locale: localePreferenceSchema, theme: themePreferenceSchema })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserSchema>;

/** What deleting the account does to each of the user's workspaces. */
export const accountDeletionPlanSchema = z.object({
  workspaces: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      outcome: z.enum(['leave', 'close', 'successor_required']),
      successorCandidates: z.array(z.object({ userId: idSchema, displayName: z.string() })),
    }),
  ),
});
export type AccountDeletionPlan = z.infer<typeof accountDeletionPlanSchema>;

export const deleteAccountSchema = z.object({
  successors: z
    .array(z.object({ workspaceId: idSchema, userId: idSchema }))
    .max(1000)
    .default([]),
});
export type DeleteAccountRequest = z.infer<typeof deleteAccountSchema>;
