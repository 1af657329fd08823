import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { z } from 'zod';

const requiredSchema = z.string({ error: 'is required' });

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

/** What every command needs. */
export const databaseConfigSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://user:password@host:5432/roomtrue'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export const publicUrlConfigSchema = z.object({
  PUBLIC_URL: createUrlSchema(/^https$/, 'https://roomtrue.example.com').transform((url) => new URL(url).origin),
});

export const accessTokenConfigSchema = z.object({
  ACCESS_TOKEN_SECRET: requiredSchema.refine(
    (secret) => secret.length >= 32 && new Set(secret).size >= 12,
    'must be at least 32 random characters; generate one with `openssl rand -base64 32`',
  ),
});

export const mediaStoreConfigSchema = z.discriminatedUnion(
  'MEDIA_STORE',
  [
    z.object({ MEDIA_STORE: z.literal('disk').optional(), MEDIA_DIRECTORY: requiredSchema }),
    z.object({
      MEDIA_STORE: z.literal('s3'),
      S3_ENDPOINT: createUrlSchema(/^https?$/, 'https://objects.example.com').optional(),
      S3_REGION: z.string().default('us-east-1'),
      S3_BUCKET: requiredSchema,
      S3_ACCESS_KEY_ID: requiredSchema,
      S3_SECRET_ACCESS_KEY: requiredSchema,
    }),
  ],
  { error: 'must be disk or s3' },
);

/** What the API and the worker both need. */
export const commonConfigSchema = databaseConfigSchema
  .and(publicUrlConfigSchema)
  .and(accessTokenConfigSchema)
  .and(mediaStoreConfigSchema);

export const httpConfigSchema = z
  .object({
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    TLS_CERTIFICATE_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or subnets')))
      .refine((addresses) => !addresses.some((address) => address.endsWith('/0')), 'must not include every address')
      .default([]),
  })
  .refine((config) => Boolean(config.TLS_CERTIFICATE_FILE) === Boolean(config.TLS_KEY_FILE), {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'and TLS_KEY_FILE must be set together',
  })
  .refine((config) => config.TLS_CERTIFICATE_FILE !== undefined || config.TRUSTED_PROXIES.length > 0, {
    path: ['TLS_CERTIFICATE_FILE'],
    error: 'is required unless TRUSTED_PROXIES names the proxy that terminates TLS',
  });

export const workerConfigSchema = z.object({
  COMPARISON_THREAD_COUNT: z.coerce.number().int().min(1).max(8).default(Math.min(availableParallelism(), 4)),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@host:465'),
  MAIL_FROM: requiredSchema,
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
});

/** Read only when APNS_KEY_FILE is set. */
export const apnsConfigSchema = z.object({
  APNS_KEY_ID: requiredSchema,
  APNS_TEAM_ID: requiredSchema,
  APNS_BUNDLE_ID: requiredSchema,
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
});

/** The error names each invalid variable, and never its value. An empty variable counts as unset. */
export function parseConfig<Config>(schema: z.ZodType<Config>, environment: NodeJS.ProcessEnv = process.env): Config {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (result.success) return result.data;

  throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
}

export function readConfigFile(variableName: string, path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    throw new Error(`${variableName} cannot be read: ${String(error)}`);
  }
}
