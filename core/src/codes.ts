import {idSchema} from './contract/primitives';

export const APP_SCHEME = 'conventioncompanion';

/** Where the provider sends people back to: on a phone, and on the preview's own origin. */
export const SIGN_IN_REDIRECT = `${APP_SCHEME}://signed-in`;
export const SIGN_IN_PATH = '/signed-in';

const BOOTH_LINK = `${APP_SCHEME}://booth/`;

/** What a booth sign's QR holds. */
export const boothLink = (boothCode: string): string =>
  BOOTH_LINK + encodeURIComponent(boothCode);

/** The booth code in a booth link, or null for any other text. */
export function parseBoothLink(text: string): string | null {
  const link = text.trim();
  if (!link.toLowerCase().startsWith(BOOTH_LINK)) {
    return null;
  }
  try {
    return (
      decodeURIComponent(
        link.slice(BOOTH_LINK.length).replace(/[/?#].*/s, ''),
      ) || null
    );
  } catch {
    return null;
  }
}

export interface RallyCode {
  checkpointId: string;
  secret: string;
}

/** What a checkpoint's QR holds. */
export const rallyCode = ({checkpointId, secret}: RallyCode): string =>
  `RALLY:${checkpointId}:${secret}`;

export function parseRallyCode(text: string): RallyCode | null {
  const [, id, secret] = /^RALLY:([^:]+):(.+)$/.exec(text.trim()) ?? [];
  const checkpointId = idSchema.safeParse(id).data;
  return checkpointId && secret ? {checkpointId, secret} : null;
}
