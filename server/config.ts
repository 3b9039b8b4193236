import { formatValidationError } from '@watchlamp/contract/errors';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const requiredSchema = z.string('Must be set');
const secretSchema = requiredSchema.min(
  MIN_SECRET_LENGTH,
  `Must be at least ${MIN_SECRET_LENGTH} characters`,
);
const portSchema = z
  .string()
  .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'Must be a port number')
  .transform(Number);

const databaseSettingsSchema = z.object({
  DATABASE_URL: requiredSchema.regex(/^postgres(ql)?:\/\//, 'Must start with postgres://'),
});

const configSchema = databaseSettingsSchema
  .extend({
    SESSION_SECRET: secretSchema,
    SECOND_FACTOR_SECRET: secretSchema.optional(),
    ATTACHMENTS_DIR: requiredSchema,
    PORT: portSchema.default(4000),
    HOST: z.string().default('127.0.0.1'),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(
        z.array(
          z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Must be an IP address or range'),
        ),
      )
      .optional(),
    QUERY_TIMEOUT_SECONDS: z
      .string()
      .regex(/^[1-9]\d{0,3}$/, 'Must be a whole number from 1 to 9999')
      .transform(Number)
      .default(15),
    METRICS_PORT: portSchema.optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' })
      .optional(),
    MAIL_FROM: z.string().optional(),
  })
  .refine((config) => Boolean(config.TLS_CERT_FILE) === Boolean(config.TLS_KEY_FILE), {
    error: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
  })
  .refine((config) => Boolean(config.SMTP_URL) === Boolean(config.MAIL_FROM), {
    error: 'SMTP_URL and MAIL_FROM must be set together',
  });
export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: Environment,
): Settings {
  // Service files commonly leave an unused setting as `NAME=`, which means "not set".
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(formatValidationError(result.error));
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSettingsSchema, environment).DATABASE_URL;
}
