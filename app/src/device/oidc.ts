import {SIGN_IN_PATH, SIGN_IN_REDIRECT} from '@companion/core';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  refreshAsync,
  revokeAsync,
  TokenError,
  TokenTypeHint,
  type DiscoveryDocument,
  type TokenResponse,
} from 'expo-auth-session';
import {maybeCompleteAuthSession} from 'expo-web-browser';
import {Platform} from 'react-native';
import {settings} from './settings';
import type {Oidc, Tokens} from './types';

export type {Tokens};

const TIMEOUT_MS = 15_000;
const ASSUMED_LIFETIME_SECONDS = 3600;
const SCOPES = ['openid', 'profile', 'email', 'offline_access'];
/** RFC 6749, section 5.2. The library makes a TokenError of any JSON error, a gateway's too. */
const REFUSALS = [
  'invalid_request',
  'invalid_client',
  'invalid_grant',
  'unauthorized_client',
  'unsupported_grant_type',
  'invalid_scope',
];

const inPreview = Platform.OS === 'web';
const {oidcClientId: clientId, oidcAudience: audience} = settings;

function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The account service did not answer')),
      TIMEOUT_MS,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

let discovered: DiscoveryDocument | undefined;

async function discover(): Promise<DiscoveryDocument> {
  // A captive portal may have answered with JSON of its own.
  if (!discovered?.tokenEndpoint) {
    discovered = await fetchDiscoveryAsync(
      settings.oidcIssuer.replace(/\/$/, ''),
    );
  }
  if (!discovered.tokenEndpoint) {
    throw new Error('The account service was not found');
  }
  return discovered;
}

function tokensOf(reply: TokenResponse, formerRefreshToken?: string): Tokens {
  if (!reply.accessToken) {
    throw new Error('The account service sent no access token');
  }
  return {
    accessToken: reply.accessToken,
    refreshToken: reply.refreshToken ?? formerRefreshToken,
    expiresAt:
      Date.now() + (reply.expiresIn ?? ASSUMED_LIFETIME_SECONDS) * 1000,
  };
}

/**
 * A reply that comes after the timeout has still used up a rotating token,
 * and sending that token again would end the session.
 */
const successors = new Map<string, string | undefined>();

async function renew(held: string): Promise<Tokens> {
  const refreshToken = successors.get(held) ?? held;
  const reply = await refreshAsync({clientId, refreshToken}, await discover());
  const tokens = tokensOf(reply, refreshToken);
  successors.set(held, tokens.refreshToken);
  return tokens;
}

export const oidc: Oidc = {
  prepare() {
    discover().catch(() => {});
  },

  async signIn(locale) {
    const provider = await inTime(discover());
    const redirectUri = inPreview
      ? window.location.origin + SIGN_IN_PATH
      : SIGN_IN_REDIRECT;
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: SCOPES,
      // The browser stays signed in after the app signs out, and offline access needs consent.
      prompt: [Prompt.Login, Prompt.Consent],
      extraParams: {ui_locales: locale, ...(audience ? {audience} : {})},
    });
    const result = await request.promptAsync(provider);
    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw result.error;
    }
    if (result.type !== 'success') {
      return 'cancelled';
    }
    const exchange = {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: {code_verifier: request.codeVerifier ?? ''},
    };
    return tokensOf(await inTime(exchangeCodeAsync(exchange, provider)));
  },

  async refresh(refreshToken) {
    try {
      return await inTime(renew(refreshToken));
    } catch (error) {
      if (error instanceof TokenError && REFUSALS.includes(error.code)) {
        return 'refused';
      }
      throw error;
    }
  },

  async revoke(refreshToken) {
    const token = successors.get(refreshToken) ?? refreshToken;
    successors.clear();
    const provider = await inTime(discover());
    if (provider.revocationEndpoint) {
      await inTime(
        revokeAsync(
          {clientId, token, tokenTypeHint: TokenTypeHint.RefreshToken},
          provider,
        ),
      );
    }
  },
};

/** True in the preview's sign-in popup, which hands its result back and shows nothing. */
export const finishSignInPopup = (): boolean =>
  inPreview && maybeCompleteAuthSession().type === 'success';
