import {
  countrySchema,
  emailSchema,
  MAX_PASSWORD_BYTES,
  MIN_PASSWORD_LENGTH,
  nameSchema,
  newPasswordSchema,
} from '@inbox/domain';
import promptPassword from '@inquirer/password';
import { kebabCase } from 'es-toolkit/string';
import { z } from 'zod';
import { parseDatabaseUrl } from '../configuration';
import { createDatabase, type Transaction } from '../database/database';
import { migrateDatabase } from '../database/migrate-database';
import { createLogger } from '../logger';
import { hashPassword, verifyPassword } from '../modules/auth/passwords';
import { createUser, findUserByEmail } from '../modules/users/users';
import { createWorkspace } from '../modules/workspaces/create-workspace';
import { StartupError } from '../startup-error';

const optionsSchema = z.object({
  name: nameSchema,
  country: z.string().toUpperCase().pipe(countrySchema),
  adminEmail: emailSchema,
  adminName: nameSchema,
});
type Options = z.infer<typeof optionsSchema>;

export async function runCreateWorkspace(rawOptions: unknown, environment: NodeJS.ProcessEnv): Promise<void> {
  const options = parseOptions(rawOptions);
  const databaseUrl = parseDatabaseUrl(environment);
  const password = await readAdminPassword(environment);
  const logger = createLogger('warn');
  await migrateDatabase(databaseUrl, logger);

  const database = createDatabase(databaseUrl, logger);
  try {
    const workspaceId = await database.transaction().execute(async (transaction) => {
      const adminUserId = await findOrCreateAdmin(transaction, options, password);
      return createWorkspace(transaction, { name: options.name, country: options.country }, adminUserId);
    });
    console.log(`Created the workspace "${options.name}" (${workspaceId}). Sign in as ${options.adminEmail}.`);
  } finally {
    await database.destroy();
  }
}

function parseOptions(rawOptions: unknown): Options {
  const result = optionsSchema.safeParse(rawOptions);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `--${kebabCase(path.join(''))}: ${message}`);
    throw new StartupError(`Invalid options. ${problems.join('; ')}`);
  }
  return result.data;
}

async function readAdminPassword({ ADMIN_PASSWORD }: NodeJS.ProcessEnv): Promise<string> {
  if (ADMIN_PASSWORD === undefined && !process.stdin.isTTY) {
    throw new StartupError('Set ADMIN_PASSWORD, or run the command in a terminal to be prompted for the password.');
  }
  const password = ADMIN_PASSWORD ?? (await promptForNewPassword());
  if (!newPasswordSchema.safeParse(password).success) {
    throw new StartupError(
      `The password needs at least ${MIN_PASSWORD_LENGTH} characters and at most ${MAX_PASSWORD_BYTES} bytes.`,
    );
  }
  return password;
}

async function promptForNewPassword(): Promise<string> {
  const password = await promptForSecret('Administrator’s password:');
  if (password !== (await promptForSecret('Repeat the password:'))) {
    throw new StartupError('The passwords differ. Run the command again.');
  }
  return password;
}

async function promptForSecret(message: string): Promise<string> {
  try {
    return await promptPassword({ message, mask: true });
  } catch {
    throw new StartupError('Cancelled. No workspace was created.');
  }
}

/** An existing account needs its password, because someone else may have registered that email. */
async function findOrCreateAdmin(
  transaction: Transaction,
  { adminEmail, adminName }: Options,
  password: string,
): Promise<string> {
  const user = await findUserByEmail(transaction, adminEmail);
  if (user === undefined) {
    const passwordHash = await hashPassword(password);
    return createUser(transaction, { email: adminEmail, displayName: adminName, passwordHash });
  }
  if (!(await verifyPassword(password, user.passwordHash))) {
    throw new StartupError(
      `${adminEmail} already has an account. Give its current password, or use another --admin-email.`,
    );
  }
  return user.id;
}
