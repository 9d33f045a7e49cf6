import {lineSchema, MINUTE_MS, Refusal} from '@companion/core';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import {noop, throttle} from 'lodash-es';
import {LRUCache} from 'lru-cache';
import type {OidcSettings} from '../settings';
import {readProfile, type Profile} from './profile';
import {
  discover,
  introspect,
  PROVIDER_TIMEOUT_MS,
  providerDown,
  userinfo,
  type Claims,
  type Metadata,
} from './provider';

export interface Identity {
  subject: string;
  expiresAt: number;
}

/** The organiser's OIDC provider, as this server uses it. */
export interface AccountService {
  identify(token: string): Promise<Identity>;
  profile(token: string): Promise<Profile>;
}

const KEY_REFRESH_MS = 10 * MINUTE_MS;
/** How long a revoked opaque token may still be taken. */
const INTROSPECTION_TTL_MS = 30_000;

const subjectSchema = lineSchema(255);
const isJwt = (token: string) =>
  token.startsWith('ey') && token.split('.').length === 3;

/** An ID or refresh token can carry our audience too. These are the ways in which providers mark one. */
const isAccessToken = (claims: Claims) =>
  !('at_hash' in claims) &&
  ![claims.typ, claims.token_use, claims.token_type].some(kind =>
    /^(id|refresh|offline|logout)(_token)?$/i.test(String(kind)),
  );

/** A refusal whose cause is logged, because it points at the server's or the provider's settings. */
const misconfigured = (cause: string) =>
  new Refusal('unauthenticated', {}, {cause});

/** Known keys stay in use while the provider is away, so that its outage stops no queue. */
function signingKeys({jwks_uri: url}: Metadata): JWTVerifyGetKey {
  const keys = createRemoteJWKSet(new URL(url), {
    cacheMaxAge: Infinity,
    cooldownDuration: 5000,
    timeoutDuration: PROVIDER_TIMEOUT_MS,
  });
  const refresh = throttle(
    () => void keys.reload().catch(noop),
    KEY_REFRESH_MS,
    {trailing: false},
  );
  return (header, token) => {
    refresh();
    return keys(header, token).catch((error: unknown) => {
      const tokensFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys ||
        error instanceof errors.JOSENotSupported;
      throw tokensFault ? error : providerDown(error);
    });
  };
}

export function createAccountService({
  issuer,
  audience,
  client,
}: OidcSettings): AccountService {
  const checked = new LRUCache<string, Identity>({max: 20_000});
  let discovery: Promise<Metadata & {keys: JWTVerifyGetKey}> | undefined;

  const provider = () =>
    (discovery ??= discover(issuer).then(
      metadata => ({...metadata, keys: signingKeys(metadata)}),
      (error: unknown) => {
        discovery = undefined;
        throw error;
      },
    ));

  async function signedClaims(token: string): Promise<Claims> {
    const found = await provider();
    try {
      return (
        await jwtVerify(token, found.keys, {
          issuer: found.issuer,
          audience,
          requiredClaims: ['exp'],
          clockTolerance: 5,
        })
      ).payload;
    } catch (error) {
      if (error instanceof errors.JWTClaimValidationFailed) {
        throw misconfigured(error.message);
      }
      throw error instanceof Refusal ? error : new Refusal('unauthenticated');
    }
  }

  async function opaqueClaims(token: string): Promise<Claims> {
    const endpoint = client && (await provider()).introspection_endpoint;
    if (!endpoint) {
      throw misconfigured('it is not a JWT, and introspection is not set up');
    }
    const claims = await introspect(endpoint, client, token);
    if (claims.active !== true) {
      throw new Refusal('unauthenticated');
    }
    if (![claims.aud].flat().includes(audience)) {
      throw misconfigured('unexpected "aud" claim value');
    }
    return claims;
  }

  const claimsOf = (token: string) =>
    isJwt(token) ? signedClaims(token) : opaqueClaims(token);

  async function check(token: string): Promise<Identity> {
    const claims = await claimsOf(token);
    const {sub, exp} = claims;
    if (
      !isAccessToken(claims) ||
      typeof sub !== 'string' ||
      !subjectSchema.safeParse(sub).success
    ) {
      throw new Refusal('unauthenticated');
    }
    const identity = {
      subject: sub,
      expiresAt: typeof exp === 'number' ? exp * 1000 : Infinity,
    };
    checked.set(token, identity, {
      ttl: isJwt(token) ? KEY_REFRESH_MS : INTROSPECTION_TTL_MS,
    });
    return identity;
  }

  return {
    async identify(token) {
      const identity = checked.get(token) ?? (await check(token));
      if (identity.expiresAt <= Date.now()) {
        throw new Refusal('unauthenticated');
      }
      return identity;
    },

    async profile(token) {
      const claims = await claimsOf(token);
      const fromToken = readProfile(claims);
      const endpoint = (await provider()).userinfo_endpoint;
      const more: Claims =
        endpoint && !(fromToken.email && claims.name)
          ? await userinfo(endpoint, token)
          : {};
      if (more.sub !== claims.sub) {
        return fromToken;
      }
      // An address and its verification must come from the same source.
      return {
        ...readProfile({...claims, ...more}),
        email: readProfile(more).email ?? fromToken.email,
      };
    },
  };
}
