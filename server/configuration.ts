import { pickBy } from 'es-toolkit/object';
import { z } from 'zod';
import { parseInput } from './invalidInput';

const MIN_TOKEN_SECRET_LENGTH = 32;
const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;
export const APP_REDIRECT_URI = 'cipresso://sso';
export const SSO_CALLBACK_PATH = '/auth/sso/callback';

export interface OpenIdProvider {
  issuer: string;
  clientId: string;
  clientSecret: string;
  callbackUrl: string;
}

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
  /** Null when single sign-on is off. */
  openIdProvider: OpenIdProvider | null;
  /** The only addresses to which single sign-on returns a code. */
  ssoRedirectUris: string[];
  logLevel: 'silent' | 'error' | 'warn' | 'info';
}

export type Environment = Record<string, string | undefined>;

function createListSchema(
  itemSchema: z.ZodType<string, string>,
  defaultText = '',
): z.ZodType<string[]> {
  return z
    .string()
    .default(defaultText)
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
  SSO_REDIRECT_URIS: createListSchema(z.url('Must be a URI'), APP_REDIRECT_URI),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});

const publicUrlEnvironmentSchema = z.object({
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Must be set to the address at which phones reach the server',
    })
    .transform((url) => url.replace(/\/$/, '')),
});

const openIdEnvironmentSchema = publicUrlEnvironmentSchema.extend({
  OIDC_ISSUER: z
    .url({ error: "Must be set to the provider's issuer URL", abort: true })
    .refine(
      (url) => url.startsWith('https://') || LOOPBACK_URL_PATTERN.test(url),
      'Must use https',
    ),
  OIDC_CLIENT_ID: z.string('Must be set for single sign-on'),
  OIDC_CLIENT_SECRET: z.string('Must be set for single sign-on'),
});

/** An empty variable counts as unset. No message repeats a value, which could be a secret. */
function parseEnvironment<Value>(schema: z.ZodType<Value>, environment: Environment): Value {
  return parseInput(schema, pickBy(environment, Boolean), 'configuration');
}

export function loadDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function loadPublicUrl(environment: Environment): string {
  return parseEnvironment(publicUrlEnvironmentSchema, environment).PUBLIC_URL;
}

function loadOpenIdProvider(environment: Environment): OpenIdProvider | null {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET } = environment;
  if (!OIDC_ISSUER && !OIDC_CLIENT_ID && !OIDC_CLIENT_SECRET) return null;
  const variables = parseEnvironment(openIdEnvironmentSchema, environment);
  return {
    issuer: variables.OIDC_ISSUER,
    clientId: variables.OIDC_CLIENT_ID,
    clientSecret: variables.OIDC_CLIENT_SECRET,
    callbackUrl: variables.PUBLIC_URL + SSO_CALLBACK_PATH,
  };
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
    openIdProvider: loadOpenIdProvider(environment),
    ssoRedirectUris: variables.SSO_REDIRECT_URIS,
    logLevel: variables.LOG_LEVEL,
  };
}
