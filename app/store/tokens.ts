import {keychain} from '../src/device/keychain';
import {oidc, type Tokens} from '../src/device/oidc';

const EXPIRY_MARGIN_MS = 30_000;

/** Undefined until the keychain has been read. */
let held: Tokens | null | undefined;
let refreshing: Promise<Tokens | null> | null = null;

async function current(): Promise<Tokens | null> {
  if (held === undefined) {
    const stored = await keychain.read();
    // A sign-in or sign-out during the read knows better.
    held =
      held === undefined
        ? (JSON.parse(stored ?? 'null') as Tokens | null)
        : held;
  }
  return held;
}

export async function holdTokens(tokens: Tokens | null): Promise<void> {
  held = tokens;
  await (tokens ? keychain.write(JSON.stringify(tokens)) : keychain.clear());
}

async function refresh(stale: Tokens): Promise<Tokens | null> {
  const fresh = stale.refreshToken
    ? await oidc.refresh(stale.refreshToken)
    : 'refused';
  if (held === stale) {
    await holdTokens(fresh === 'refused' ? null : fresh);
  }
  return current();
}

/**
 * A usable access token, other than the one that the server has just `rejected`.
 * Null when the session is over. Rejects when the provider cannot be asked.
 */
export async function accessToken(rejected?: string): Promise<string | null> {
  let tokens = await current();
  if (
    tokens &&
    (tokens.accessToken === rejected ||
      tokens.expiresAt - EXPIRY_MARGIN_MS < Date.now())
  ) {
    refreshing ??= refresh(tokens).finally(() => {
      refreshing = null;
    });
    tokens = await refreshing;
  }
  return tokens?.accessToken ?? null;
}

/** Forgets the tokens, and tells the provider if it can be reached. */
export async function revokeTokens(): Promise<void> {
  const refreshToken = (await current().catch(() => null))?.refreshToken;
  await holdTokens(null);
  if (refreshToken) {
    oidc.revoke(refreshToken).catch(() => {});
  }
}
