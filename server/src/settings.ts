import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {createSecureContext} from 'node:tls';
import {pickBy} from 'lodash-es';
import {z} from 'zod';
import type {Storage} from './db/database';
import {UsageError} from './usageError';

export interface OidcSettings {
  issuer: string;
  audience: string;
  /** The server's own client at the provider, for introspecting opaque tokens. */
  client?: {id: string; secret: string};
}

export interface ServerSettings extends Storage {
  host: string;
  port: number;
  oidc: OidcSettings;
  tls?: {cert: Buffer; key: Buffer};
  logLevel: string;
}

const isLoopback = (host: string) =>
  /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/.test(host);

export const secureUrl = z
  .url({abort: true, error: 'must be an https address'})
  .refine(text => {
    const {protocol, hostname} = new URL(text);
    return (
      protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname))
    );
  }, 'must use https, except on loopback');

const storageSchema = z.object({
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
});

const addressSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a port number')
    .int()
    .min(0)
    .max(65535)
    .default(8080),
});

const serverSchema = addressSchema
  .extend({
    OIDC_ISSUER: secureUrl,
    OIDC_AUDIENCE: z.string("must be the audience of this API's access tokens"),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TLS_PROXY: z.stringbool().default(false),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  })
  .refine(
    env => !env.TLS_CERT === !env.TLS_KEY,
    'Set TLS_CERT and TLS_KEY together.',
  )
  .refine(
    env => !env.OIDC_CLIENT_SECRET || env.OIDC_CLIENT_ID,
    'OIDC_CLIENT_SECRET needs OIDC_CLIENT_ID.',
  )
  .refine(
    env => isLoopback(env.HOST) || env.TLS_CERT || env.TLS_PROXY,
    'Off loopback, traffic must be encrypted. Set TLS_CERT and TLS_KEY, or TLS_PROXY=true if a TLS proxy stands in front.',
  );

function parse<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const parsed = schema.safeParse(pickBy(env));
  if (!parsed.success) {
    throw new UsageError(
      parsed.error.issues
        .map(({path, message}) => [...path, message].join(': '))
        .join('\n'),
    );
  }
  return parsed.data;
}

export function readStorage(env = process.env): Storage {
  const {DATA_DIR, DATABASE_URL} = parse(storageSchema, env);
  return {dataDir: resolve(DATA_DIR), databaseUrl: DATABASE_URL};
}

export const readPort = (env = process.env) => parse(addressSchema, env).PORT;

function readTls(certFile: string, keyFile: string) {
  try {
    const tls = {cert: readFileSync(certFile), key: readFileSync(keyFile)};
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new UsageError(
      `TLS_CERT and TLS_KEY must be the PEM files of a certificate and its key: ${(error as Error).message}`,
    );
  }
}

export function readServerSettings(env = process.env): ServerSettings {
  const {
    OIDC_CLIENT_ID: id,
    OIDC_CLIENT_SECRET: secret,
    TLS_CERT: cert,
    TLS_KEY: key,
    ...given
  } = parse(serverSchema, env);
  return {
    ...readStorage(env),
    host: given.HOST,
    port: given.PORT,
    oidc: {
      issuer: given.OIDC_ISSUER,
      audience: given.OIDC_AUDIENCE,
      client: id && secret ? {id, secret} : undefined,
    },
    tls: cert && key ? readTls(cert, key) : undefined,
    logLevel: given.LOG_LEVEL,
  };
}
