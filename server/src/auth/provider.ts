import {Refusal} from '@companion/core';
import {z} from 'zod';
import {secureUrl, type OidcSettings} from '../settings';

export const PROVIDER_TIMEOUT_MS = 5000;

const claimsSchema = z.record(z.string(), z.unknown());
export type Claims = z.infer<typeof claimsSchema>;

const metadataSchema = z.object({
  issuer: z.string(),
  jwks_uri: secureUrl,
  userinfo_endpoint: secureUrl.optional(),
  introspection_endpoint: secureUrl.optional(),
});
export type Metadata = z.infer<typeof metadataSchema>;

/** A provider that fails has not refused anybody, so callers are told to retry. */
export const providerDown = (cause: unknown) =>
  new Refusal('unavailable', {service: 'accounts'}, {cause});

async function ask<Reply>(
  url: string,
  init: RequestInit,
  read: (response: Response) => Promise<Reply>,
): Promise<Reply> {
  try {
    return await read(
      await fetch(url, {
        ...init,
        redirect: 'error',
        signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
      }).catch((error: Error) => {
        // Its own message is only "fetch failed".
        const {code, message} = (error.cause ?? error) as NodeJS.ErrnoException;
        throw new Error(`${url} cannot be reached: ${message || code}`);
      }),
    );
  } catch (error) {
    throw providerDown(error);
  }
}

async function readClaims(response: Response): Promise<Claims> {
  if (!response.ok) {
    throw new Error(`${response.url} answered ${response.status}`);
  }
  return claimsSchema.parse(await response.json());
}

const withoutSlash = (url: string) => url.replace(/\/$/, '');

export const discover = (issuer: string) =>
  ask(
    `${withoutSlash(issuer)}/.well-known/openid-configuration`,
    {},
    async response => {
      const metadata = metadataSchema.parse(await readClaims(response));
      if (withoutSlash(metadata.issuer) !== withoutSlash(issuer)) {
        throw new Error(`OIDC_ISSUER calls itself ${metadata.issuer}`);
      }
      return metadata;
    },
  );

/** A 400 can also mean that this server's own credentials are wrong, which must sign nobody out. */
const blamesToken = async (response: Response) =>
  response.status === 400 &&
  /^(invalid_request|invalid_token|unsupported_token_type)$/.test(
    String(claimsSchema.parse(await response.json()).error),
  );

export function introspect(
  endpoint: string,
  {id, secret}: NonNullable<OidcSettings['client']>,
  token: string,
): Promise<Claims> {
  const credentials = btoa(
    `${encodeURIComponent(id)}:${encodeURIComponent(secret)}`,
  );
  return ask(
    endpoint,
    {
      method: 'POST',
      headers: {authorization: `Basic ${credentials}`},
      body: new URLSearchParams({token, token_type_hint: 'access_token'}),
    },
    async response =>
      (await blamesToken(response)) ? {} : readClaims(response),
  );
}

/** Many providers refuse userinfo for a token meant for an API, which then adds nothing. */
export const userinfo = (endpoint: string, token: string) =>
  ask(
    endpoint,
    {headers: {authorization: `Bearer ${token}`}},
    async response =>
      [400, 401, 403, 404].includes(response.status)
        ? {}
        : readClaims(response),
  );
