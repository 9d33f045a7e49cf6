import type {
  AuctionLot,
  CardStatus,
  Category,
  EndReason,
  InboxItem,
  Locale,
  LocalText,
  Pace,
  PlaceKind,
  PrizeClaim,
  ScanOutcome,
  Ticket,
} from '@companion/core';
import type {Generated, Kysely, Selectable} from 'kysely';
import type {Flag, Json} from './columns';

/** Milliseconds since 1970. */
type Time = number;
/** Baht, as exact decimal text. */
type Money = string;
/** A file's name in the media folder. */
type MediaFile = string;

interface Ordered {
  /** Its place in the organiser's file. */
  position: number;
}

interface OnFloor extends Ordered {
  id: string;
  hall: string;
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Addressed to someone who may have no account yet. Emails are in lower case. */
interface Holding {
  id: string;
  subject: string | null;
  email: string | null;
  userId: string | null;
}

export interface Tables {
  /** One row, with id 1. Its revision changes with every import. */
  event: {id: number; name: Json<LocalText>; revision: string};
  days: {date: string; opensAt: Time; closesAt: Time};
  halls: Ordered & {
    code: string;
    name: Json<LocalText>;
    image: MediaFile;
    width: number;
    height: number;
    metresPerPixel: number;
  };
  booths: OnFloor & {
    code: string;
    queueEnabled: Flag;
    plannedServiceMin: number;
  };
  places: OnFloor & {
    kind: PlaceKind;
    name: Json<LocalText>;
    leadsTo: string | null;
  };
  circles: Ordered & {
    id: string;
    key: string;
    name: string;
    names: Json<LocalText>;
    reading: string | null;
    description: Json<LocalText>;
    banner: MediaFile | null;
    thumbnail: MediaFile | null;
    tags: Json<string[]>;
    socialLinks: Json<string[]>;
    boothIds: Json<string[]>;
  };
  users: Record<`${Category}Alerts`, Generated<Flag>> & {
    id: string;
    subject: string;
    /** Only ever one that the provider has verified. */
    email: string | null;
    displayName: string;
    avatarUrl: string | null;
    locale: Locale;
    analyticsConsent: Flag;
    noticeVersion: number;
    consentedAt: Time;
    createdAt: Time;
  };
  devices: {
    pushHandle: string;
    userId: string;
    platform: string;
    updatedAt: Time;
  };
  favourites: {userId: string; circleId: string; createdAt: Time};
  grants: Holding & {boothIds: Json<string[]>; gate: Flag; prizes: Flag};
  tickets: Holding & {
    code: string;
    type: string;
    status: Ticket['status'];
    usedAt: Time | null;
    /** Set once a deletion or the desk has changed its holder: imports then leave the holder alone. */
    deskManaged: Generated<Flag>;
  };
  queues: {
    boothId: string;
    queueOpen: Generated<Flag>;
    nowServing: Generated<number>;
    lastIssued: Generated<number>;
    lastNumber: number | null;
    gaps: Json<number[]>;
    pace: Json<Pace>;
    lastJoinAt: Generated<Time>;
    version: Generated<number>;
  };
  queueCards: {
    id: string;
    userId: string;
    boothId: string;
    number: number;
    code: string;
    status: CardStatus;
    createdAt: Time;
    calledAt: Time | null;
    servedAt: Time | null;
    endReason: EndReason | null;
    version: Generated<number>;
  };
  scanLogs: {
    id: string;
    staffId: string | null;
    kind: NonNullable<ScanOutcome['kind']> | null;
    code: string;
    result: ScanOutcome['result'];
    at: Time;
  };
  checkpoints: Ordered & {
    id: string;
    key: string;
    name: Json<LocalText>;
    hall: string;
    secret: string;
  };
  stamps: {userId: string; checkpointId: string; scannedAt: Time};
  prizes: Ordered & {
    id: string;
    key: string;
    name: Json<LocalText>;
    requiredCount: number;
    /** The organiser's total. What is left is this less `claimed`. */
    supply: number;
    claimed: Generated<number>;
  };
  claims: {
    id: string;
    userId: string;
    prizeId: string;
    code: string;
    status: PrizeClaim['status'];
    redeemedAt: Time | null;
  };
  artworks: Ordered & {
    id: string;
    key: string;
    circleId: string;
    title: Json<LocalText>;
    medium: string;
    image: MediaFile;
    thumbnail: MediaFile;
    width: number;
    height: number;
  };
  lots: Ordered & {
    id: string;
    key: string;
    artworkId: string;
    startPrice: Money;
    increment: Money;
    startsAt: Time;
    /** The organiser's time. Late bids add `extendedMs` to it. */
    plannedEndsAt: Time;
    extendedMs: Generated<number>;
    currentBid: Money | null;
    leaderUserId: string | null;
    /** What phones were last told. The true status follows from the clock. */
    announcedStatus: Generated<AuctionLot['status']>;
    version: Generated<number>;
  };
  bids: {
    id: string;
    lotId: string;
    userId: string | null;
    alias: number;
    amount: Money;
    createdAt: Time;
    /** The lot's version that this bid made, which orders its bids. */
    lotVersion: number;
  };
  announcements: {
    id: string;
    category: Category;
    circleId: string | null;
    title: Json<LocalText>;
    body: Json<LocalText>;
    createdAt: Time;
  };
  /** A user's copy of an announcement has the announcement's id. */
  notifications: {
    userId: string;
    id: string;
    category: Category;
    kind: InboxItem['kind'];
    targetId: string | null;
    title: Json<LocalText>;
    body: Json<LocalText>;
    silent: Flag;
    createdAt: Time;
    readAt: Time | null;
  };
  /** The first answer to each idempotency key. */
  replies: {
    userId: string;
    key: string;
    fingerprint: string;
    status: number;
    body: string;
    createdAt: Time;
  };
  /** Notes that commands leave for running servers. */
  signals: {
    id: string;
    kind: 'import' | 'announcement' | 'tickets';
    targetId: string | null;
    createdAt: Time;
  };
}

export type Db = Kysely<Tables>;
export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
