import {z} from 'zod';
import type {Settings} from './types';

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
      APP_SENTRY_DSN: address.optional(),
    })
    .safeParse(env);
  if (error) {
    throw new Error(
      `Correct app/.env and build again.\n${z.prettifyError(error)}`,
    );
  }
  return {
    apiUrl: data.APP_API_URL.replace(/\/+$/, ''),
    oidcIssuer: data.APP_OIDC_ISSUER,
    oidcClientId: data.APP_OIDC_CLIENT_ID,
    oidcAudience: env.APP_OIDC_AUDIENCE,
    sentryDsn: data.APP_SENTRY_DSN,
    privacyContact: env.APP_PRIVACY_CONTACT,
  };
}
