import {randomBytes} from 'node:crypto';
import {toJson} from '../../db/columns';
import {toLocalText} from '../read/columns';
import type {Context, Draft} from './context';

const MIN_SECRET_LENGTH = 8;

export const draftCheckpoints = ({
  keyed,
  refer,
  findings,
}: Context): Draft<'checkpoints'>[] =>
  keyed('checkpoints').map(
    ({id, before, entry: {key, secret, at, ...entry}}) => {
      if (secret && secret.length < MIN_SECRET_LENGTH) {
        findings.problem(
          {...at, column: 'secret'},
          `could be guessed. Give at least ${MIN_SECRET_LENGTH} characters, or leave it empty to have one made.`,
        );
      }
      if (secret && before && secret !== before.secret) {
        findings.note(
          at,
          "the secret is new, so print this checkpoint's sheet again.",
        );
      }
      return {
        id,
        key,
        name: toJson(toLocalText(entry.name)),
        hall: refer('halls', entry.hall, at, 'hall'),
        secret:
          secret ?? before?.secret ?? randomBytes(12).toString('base64url'),
      };
    },
  );

export const draftPrizes = ({keyed, findings}: Context): Draft<'prizes'>[] =>
  keyed('prizes').map(({id, before, entry}) => {
    if (before && entry.stock < before.claimed) {
      findings.problem(
        {...entry.at, column: 'stock'},
        `is less than the ${before.claimed} already claimed. Give the total, claimed ones included.`,
      );
    }
    return {
      id,
      key: entry.key,
      name: toJson(toLocalText(entry.name)),
      requiredCount: entry.required_count,
      supply: entry.stock,
    };
  });

export const draftArtworks = ({
  keyed,
  refer,
  pictures,
}: Context): Draft<'artworks'>[] =>
  keyed('artworks').map(({id, entry}) => ({
    id,
    key: entry.key,
    circleId: refer('circles', entry.circle, entry.at, 'circle'),
    title: toJson(toLocalText(entry.title)),
    medium: entry.medium,
    ...pictures.get(entry.at),
  }));

export const draftLots = ({
  keyed,
  refer,
  findings,
  now,
}: Context): Draft<'lots'>[] =>
  keyed('lots').map(({id, before, entry: {key, increment, at, ...entry}}) => {
    const lot = {
      id,
      key,
      artworkId: refer('artworks', entry.artwork, at, 'artwork'),
      startPrice: entry.start_price,
      increment,
    };
    const times = {startsAt: entry.starts_at, plannedEndsAt: entry.ends_at};
    if (entry.ends_at <= entry.starts_at) {
      findings.problem({...at, column: 'ends_at'}, 'is not after starts_at.');
    }
    if (!before?.currentBid) {
      return {...lot, ...times};
    }

    for (const [column, field] of [
      ['artwork', 'artworkId'],
      ['start_price', 'startPrice'],
    ] as const) {
      if (lot[field] !== before[field]) {
        findings.problem(
          {...at, column},
          'cannot change, since this lot has bids.',
        );
      }
    }
    const isLive = ({startsAt, plannedEndsAt}: typeof times) =>
      startsAt <= now && now < plannedEndsAt + before.extendedMs;
    if (isLive(before) && isLive(times)) {
      return {...lot, ...times};
    }
    if (
      times.startsAt !== before.startsAt ||
      times.plannedEndsAt !== before.plannedEndsAt
    ) {
      findings.note(
        at,
        'kept its stored times: it has bids, and an import neither stops nor reopens bidding.',
      );
    }
    return lot;
  });
