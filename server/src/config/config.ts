import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 10;

const listSchema = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const secretSchema = z
  .string()
  .refine(
    (secret) => secret.length >= MIN_SECRET_LENGTH && new Set(secret).size >= MIN_SECRET_DISTINCT_CHARACTERS,
    `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`,
  );

/** Keys are environment variables; docs/operations.md describes each. */
const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  MEDIA_DIRECTORY: z.string(),
  TOKEN_SECRET: secretSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  ACCESS_TOKEN_LIFETIME_SEC: z.coerce.number().int().min(1).default(900),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges')))
    .optional(),
  CORS_ORIGINS: listSchema.default([]),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().positive().default(1),
  RUN_JOBS: z.stringbool().default(true),
});
export type Config = z.infer<typeof configSchema>;
export type Environment = Partial<Record<keyof Config, string>>;

export class ConfigError extends Error {}

/** Throws a `ConfigError` that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(
    omitBy(environment, (value) => value === ''),
    { error: (issue) => (issue.input === undefined ? 'is required' : undefined) },
  );
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(['Invalid configuration:', ...problems].join('\n'));
}
