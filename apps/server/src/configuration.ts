import { hkdfSync } from 'node:crypto';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import { StartupError } from './startup-error';

const DERIVED_KEY_BYTES = 32;

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
  .overwrite((url) => url.replace(/\/+$/, ''));

const configurationSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, { error: 'expected a postgres:// URL', abort: true })
    .refine((url) => URL.canParse(url), 'expected a valid URL with a percent-encoded password'),
  PUBLIC_URL: httpUrlSchema,
  MEDIA_DIRECTORY: z.string('is required'),
  SECRET_KEY: z.string('is required').regex(/^[0-9a-f]{64}$/i, 'expected 64 hexadecimal characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
  TRUST_PROXY: z
    .union([
      z.stringbool(),
      z.string().refine(isProxyList, 'expected true, false, loopback or a list of IP addresses and CIDR ranges'),
    ])
    .default(false),
  MAX_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(120_000),
  METRICS_TOKEN: z.string().min(16).optional(),

  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp or smtps URL' }).optional(),
  MAIL_FROM: z.string().optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),

  META_GRAPH_URL: httpUrlSchema.default('https://graph.facebook.com'),
  META_GRAPH_VERSION: z
    .string()
    .regex(/^v\d+\.\d+$/, 'expected a version such as v26.0')
    .default('v26.0'),
  INSTAGRAM_GRAPH_URL: httpUrlSchema.default('https://graph.instagram.com'),
  TELEGRAM_API_URL: httpUrlSchema.default('https://api.telegram.org'),
  ALLOW_PRIVATE_CALLBACK_URLS: z.stringbool().default(false),
});

export type Configuration = z.infer<typeof configurationSchema>;

type Environment = Record<string, string | undefined>;

export function parseConfiguration(environment: Environment): Configuration {
  return parseVariables(configurationSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(configurationSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** An empty variable counts as unset, as it does in a copied `.env.example`. */
function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment): Variables {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid configuration (see .env.example). ${problems.join('; ')}`);
  }
  return result.data;
}

function isProxyList(proxyList: string): boolean {
  const entries = proxyList.split(',').map((entry) => entry.trim());
  return entries.every((entry) => entry === 'loopback' || ipaddr.isValid(entry) || ipaddr.isValidCIDR(entry));
}

/** Derives an independent key for each `purpose` from `SECRET_KEY`. Changing a purpose invalidates stored data. */
export function deriveKey(configuration: Configuration, purpose: string): Buffer {
  const secretKey = Buffer.from(configuration.SECRET_KEY, 'hex');
  return Buffer.from(hkdfSync('sha256', secretKey, '', purpose, DERIVED_KEY_BYTES));
}
