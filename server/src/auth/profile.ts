import {lineSchema} from '@companion/core';
import {z} from 'zod';
import type {Claims} from './provider';

export interface Profile {
  displayName: string;
  avatarUrl: string | null;
  /** Null unless the provider has verified it, because tickets and grants attach by it. */
  email: string | null;
}

const text = lineSchema(320).nullable().catch(null);

const profileClaims = z.object({
  name: text,
  preferred_username: text,
  nickname: text,
  email: text,
  picture: lineSchema(2048)
    .pipe(z.url({protocol: /^https$/}))
    .nullable()
    .catch(null),
});

export function readProfile(claims: Claims): Profile {
  const {
    name,
    preferred_username: username,
    nickname,
    email,
    picture,
  } = profileClaims.parse(claims);
  const verified =
    claims.email_verified === true || claims.email_verified === 'true';
  return {
    displayName: name ?? username ?? nickname ?? email?.split('@')[0] ?? '',
    avatarUrl: picture,
    email: verified && email ? email.toLowerCase() : null,
  };
}
