declare module '@env' {
  export const APP_API_URL: string | undefined;
  export const APP_OIDC_ISSUER: string | undefined;
  export const APP_OIDC_CLIENT_ID: string | undefined;
  export const APP_OIDC_AUDIENCE: string | undefined;
  export const APP_SENTRY_DSN: string | undefined;
  export const APP_PRIVACY_CONTACT: string | undefined;
}
