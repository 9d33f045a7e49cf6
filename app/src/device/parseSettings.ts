import pickBy from 'lodash/pickBy';
import {z} from 'zod';

export interface Settings {
  /** Without a trailing slash. */
  apiUrl: string;
  oidcIssuer: string;
  oidcClientId: string;
  oidcAudience?: string;
  sentryDsn?: string;
  privacyContact?: string;
}

export function parseSettings(
  env: Record<string, string | undefined>,
  {release}: {release: boolean},
): Settings {
  const address = z.url({
    protocol: release ? /^https$/ : /^https?$/,
    error: `Give an ${release ? 'https' : 'http or https'} address`,
  });
  const {data, error} = z
    .object({
      APP_API_URL: address,
      APP_OIDC_ISSUER: address,
      APP_OIDC_CLIENT_ID: z.string('Give the client id'),
      APP_OIDC_AUDIENCE: z.string().optional(),
      APP_SENTRY_DSN: address.optional(),
      APP_PRIVACY_CONTACT: z.string().optional(),
    })
    .safeParse(pickBy(env, value => value !== ''));
  if (error) {
    throw new Error(
      `Correct app/.env and build again.\n${z.prettifyError(error)}`,
    );
  }
  return {
    apiUrl: data.APP_API_URL.replace(/\/+$/, ''),
    oidcIssuer: data.APP_OIDC_ISSUER,
    oidcClientId: data.APP_OIDC_CLIENT_ID,
    oidcAudience: data.APP_OIDC_AUDIENCE,
    sentryDsn: data.APP_SENTRY_DSN,
    privacyContact: data.APP_PRIVACY_CONTACT,
  };
}
