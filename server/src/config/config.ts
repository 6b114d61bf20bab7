import { partition } from 'es-toolkit/array';
import { omitBy } from 'es-toolkit/object';
import { z } from 'zod';
import { OperatorError } from '../common/entry-point';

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
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().optional(),
  VISION_MODEL_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  VISION_MODEL_NAME: z.string().optional(),
  VISION_MODEL_API_KEY: z.string().optional(),
  APP_STORE_ROOT_CERTIFICATES: listSchema.optional(),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ACCEPT_SANDBOX: z.stringbool().default(false),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().optional(),
  GOOGLE_PLAY_PUBLIC_KEY: z.string().optional(),
});
export type Config = z.infer<typeof configSchema>;
export type Environment = Partial<Record<keyof Config, string>>;

/** The variables of a group are set together or not at all. */
const variableGroups: (keyof Config)[][] = [
  ['APP_STORE_ROOT_CERTIFICATES', 'APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID'],
  ['GOOGLE_PLAY_PACKAGE_NAME', 'GOOGLE_PLAY_PUBLIC_KEY'],
];

function createConfigError(problems: string[]): OperatorError {
  return new OperatorError(['Invalid configuration:', ...problems].join('\n  '));
}

/** Throws an error that names every missing or invalid variable. An empty variable counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(
    omitBy(environment, (value) => value === ''),
    { error: (issue) => (issue.input === undefined ? 'is required' : undefined) },
  );
  const problems = result.error?.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`) ?? [];
  for (const group of variableGroups) {
    const [[setName], missingNames] = partition(group, (name) => Boolean(environment[name]));
    if (setName) problems.push(...missingNames.map((name) => `${name}: is required with ${setName}`));
  }
  if (!result.success || problems.length > 0) throw createConfigError(problems);
  return result.data;
}

/** Runs the first use of the variable `name`, and reports a failure as a problem of that variable. */
export async function applySetting<Result>(name: keyof Config, apply: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await apply();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw createConfigError([`${name}: ${message || code}`]);
  }
}
