import {
  APP_API_URL,
  APP_OIDC_AUDIENCE,
  APP_OIDC_CLIENT_ID,
  APP_OIDC_ISSUER,
  APP_PRIVACY_CONTACT,
  APP_SENTRY_DSN,
} from '@env';
import {parseSettings} from './parseSettings';

export const settings = parseSettings(
  {
    APP_API_URL,
    APP_OIDC_AUDIENCE,
    APP_OIDC_CLIENT_ID,
    APP_OIDC_ISSUER,
    APP_PRIVACY_CONTACT,
    APP_SENTRY_DSN,
  },
  {release: !__DEV__},
);
