import { email } from '@charity/rules/contract/fields';
import { createPrivateKey } from 'node:crypto';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startupError';

const LOCAL_OPERATOR = 'admin@example.com';
const NEEDED_IN_PRODUCTION = ['DATABASE_URL', 'SMTP_URL', 'ADMIN_EMAILS'] as const;
const APPLE_KEY_PARTS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;
const REVIEWER_PARTS = ['REVIEWER_EMAIL', 'REVIEWER_CODE'] as const;

const list = <T extends z.ZodType<string, string>>(item: T) =>
  z
    .string()
    .transform((value) => value.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item).min(1, 'List at least one.'));

const wholeNumber = (min: number, max: number) => {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])],
  'List addresses or ranges such as 10.0.0.0/8, or "loopback" or "uniquelocal".',
);

const privateKey = z.string().transform((pem, context) => {
  try {
    // An environment file often holds the key on one line, its breaks dropped or written as \n.
    const key = Buffer.from(pem.replace(/-----[A-Z ]+-----|\\[rn]/g, ''), 'base64');
    return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
  } catch {
    context.addIssue("Give the text of Apple's .p8 file.");
    return z.NEVER;
  }
});

const environment = z.object({
  NODE_ENV: z.string().toLowerCase().optional(),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Use the form postgres://user:password@host:5432/database.')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Use the form smtps://user:password@host:465.' }).optional(),
  MAIL_FROM: z.string().includes('@', 'Give an address, or "Name <address>".').optional(),
  ADMIN_EMAILS: list(email).optional(),
  REVIEWER_EMAIL: email.optional(),
  REVIEWER_CODE: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{20}$/, 'Use 20 random digits.')
    .optional(),
  TRUSTED_PROXIES: list(proxyAddress).optional(),
  SANDBOX_PURCHASES: z.stringbool('Use true or false.').optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1_000_000_000).default(1200),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
  APPLE_BUNDLE_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKey.optional(),
  APPLE_URL: z.url().default('https://appleid.apple.com'),
});
type Environment = z.output<typeof environment>;

function appleSettings(env: Environment) {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: key,
  } = env;
  if (!bundleId) return undefined;
  return {
    bundleId,
    url: env.APPLE_URL,
    signer: teamId && keyId && key ? { teamId, keyId, key } : undefined,
  };
}

function missingSettings(given: Record<string, string>): string[] {
  const missing = (names: readonly string[], why: string) =>
    names.filter((name) => !(name in given)).map((name) => `${name}: ${why}`);
  return [
    ...(given.NODE_ENV?.toLowerCase() === 'production'
      ? missing(NEEDED_IN_PRODUCTION, 'Production needs it.')
      : []),
    ...(APPLE_KEY_PARTS.some((name) => name in given)
      ? missing(['APPLE_BUNDLE_ID', ...APPLE_KEY_PARTS], 'The other Apple settings need it.')
      : []),
    ...(REVIEWER_PARTS.some((name) => name in given)
      ? missing(REVIEWER_PARTS, "The reviewer's account needs it.")
      : []),
  ];
}

export type Settings = ReturnType<typeof readSettings>;
export type AppleSettings = NonNullable<Settings['apple']>;

/** Reports every problem at once, and never a value, since some are secrets. An empty variable is unset. */
export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(variables).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const { data: env, error } = environment.safeParse(given);
  const problems = [
    ...missingSettings(given),
    ...(env?.REVIEWER_EMAIL && (env.ADMIN_EMAILS ?? [LOCAL_OPERATOR]).includes(env.REVIEWER_EMAIL)
      ? ["REVIEWER_EMAIL: Use an address that is not an operator's."]
      : []),
    ...(error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`),
  ];
  if (!env || problems.length > 0)
    throw new StartupError(['Check these settings:', ...problems].join('\n  '));

  // Once codes go by mail, anyone can sign in, whether or not NODE_ENV was remembered.
  const localMode = env.NODE_ENV !== 'production' && !env.SMTP_URL;
  const operatorEmails = env.ADMIN_EMAILS ?? (localMode ? [LOCAL_OPERATOR] : []);
  return {
    localMode,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Charity Running Tracker <${operatorEmails[0] ?? LOCAL_OPERATOR}>`,
    operatorEmails,
    reviewer:
      env.REVIEWER_EMAIL && env.REVIEWER_CODE
        ? { email: env.REVIEWER_EMAIL, code: env.REVIEWER_CODE }
        : undefined,
    trustedProxies: env.TRUSTED_PROXIES,
    sandboxPurchases: env.SANDBOX_PURCHASES ?? localMode,
    requestsPerMinute: env.RATE_LIMIT_PER_MINUTE,
    logLevel: env.LOG_LEVEL,
    apple: appleSettings(env),
    sampleData: false,
  };
}
