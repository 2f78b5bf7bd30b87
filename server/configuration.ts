import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { parseInput } from './invalidInput';

const MIN_TOKEN_SECRET_LENGTH = 32;

export interface Configuration {
  databaseUrl: string;
  /** Signs access tokens. Every instance needs the same value. */
  tokenSecret: string;
  host: string;
  port: number;
  /** The web origins that may call the API. The phone app needs none. */
  corsOrigins: string[];
  /** The addresses or CIDR ranges whose `X-Forwarded-For` header is believed. */
  trustedProxies: string[];
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}

type Environment = Record<string, string | undefined>;

function createListSchema(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Must be set to postgres://ROLE:PASSWORD@HOST:PORT/DATABASE',
  }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  TOKEN_SECRET: z
    .string(`Must be set to ${MIN_TOKEN_SECRET_LENGTH} or more characters: openssl rand -hex 32`)
    .min(MIN_TOKEN_SECRET_LENGTH),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('Must be a port number').int().min(0).max(65_535).default(4000),
  CORS_ORIGINS: createListSchema(
    z
      .url({ protocol: /^https?$/, error: 'Must be an origin, such as https://example.com' })
      .transform((url) => new URL(url).origin),
  ),
  TRUSTED_PROXIES: createListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Must be an IP address or a CIDR range'),
  ),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

/** An empty variable counts as unset. No message repeats a value, which could be a secret. */
function parseEnvironment<Value>(schema: z.ZodType<Value>, environment: Environment): Value {
  return parseInput(schema, pickBy(environment, Boolean), 'configuration');
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadConfiguration(environment: Environment): Configuration {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    tokenSecret: variables.TOKEN_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    corsOrigins: variables.CORS_ORIGINS,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
  };
}
