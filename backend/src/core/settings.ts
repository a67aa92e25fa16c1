import { email } from '@charity/rules/contract/fields';
import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startupError';

const LOCAL_OPERATOR = 'admin@example.com';

const list = <T extends z.ZodType<string, string>>(item: T) =>
  z
    .string()
    .transform((value) => value.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(item).min(1));

const environment = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.string().optional(),
  SMTP_URL: z.string().optional(),
  ADMIN_EMAILS: list(email).optional(),
  SANDBOX_PURCHASES: z.stringbool().optional(),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(variables: Record<string, string | undefined>) {
  const parsed = environment.safeParse(variables);
  if (!parsed.success) throw new StartupError(z.prettifyError(parsed.error));
  const env = parsed.data;
  const localMode = env.NODE_ENV !== 'production';
  return {
    localMode,
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    operatorEmails: env.ADMIN_EMAILS ?? [LOCAL_OPERATOR],
    sandboxPurchases: env.SANDBOX_PURCHASES ?? localMode,
    sampleData: false,
  };
}
