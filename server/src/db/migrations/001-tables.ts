import {
  sql,
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
} from 'kysely';
import type {Engine} from '../engine';

type Schema = Kysely<unknown>['schema'];
type Column = ColumnDefinitionBuilder;
type Table = CreateTableBuilder<string, string>;

const primary = (column: Column) => column.primaryKey().notNull();
const required = (column: Column) => column.notNull();
const unique = (column: Column) => column.notNull().unique();
const startsAs = (value: number | string) => (column: Column) =>
  column.notNull().defaultTo(value);
const partOf = (parent: string) => (column: Column) =>
  column.notNull().references(parent).onDelete('cascade');
const refersTo = (parent: string) => (column: Column) =>
  column.notNull().references(parent);
const outlivesUser = (column: Column) =>
  column.references('users.id').onDelete('set null');

const withId = (table: Table) => table.addColumn('id', 'text', primary);
const personal = (table: Table) =>
  table.addColumn('userId', 'text', partOf('users.id'));
const dated = (table: Table) =>
  table.addColumn('createdAt', 'bigint', required);
const ordered = (table: Table) =>
  table.addColumn('position', 'integer', required);
const keyed = (table: Table) =>
  ordered(withId(table)).addColumn('key', 'text', unique);
const onFloor = (table: Table) =>
  ['x', 'y', 'w', 'h'].reduce(
    (built, name) => built.addColumn(name, 'double precision', required),
    ordered(withId(table)).addColumn('hall', 'text', refersTo('halls.code')),
  );
const holding = (table: Table) =>
  withId(table)
    .addColumn('subject', 'text')
    .addColumn('email', 'text')
    .addColumn('userId', 'text', outlivesUser);
const message = (table: Table) =>
  dated(table)
    .addColumn('category', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required);

const catalogueTables = (schema: Schema) => [
  schema
    .createTable('event')
    .addColumn('id', 'integer', primary)
    .addColumn('name', 'text', required)
    .addColumn('revision', 'text', required),
  schema
    .createTable('days')
    .addColumn('date', 'text', primary)
    .addColumn('opensAt', 'bigint', required)
    .addColumn('closesAt', 'bigint', required),
  ordered(schema.createTable('halls'))
    .addColumn('code', 'text', primary)
    .addColumn('name', 'text', required)
    .addColumn('image', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('metresPerPixel', 'double precision', required),
  onFloor(schema.createTable('booths'))
    .addColumn('code', 'text', unique)
    .addColumn('queueEnabled', 'smallint', required)
    .addColumn('plannedServiceMin', 'double precision', required),
  onFloor(schema.createTable('places'))
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('leadsTo', 'text'),
  keyed(schema.createTable('circles'))
    .addColumn('name', 'text', required)
    .addColumn('names', 'text', required)
    .addColumn('reading', 'text')
    .addColumn('description', 'text', required)
    .addColumn('banner', 'text')
    .addColumn('thumbnail', 'text')
    .addColumn('tags', 'text', required)
    .addColumn('socialLinks', 'text', required)
    .addColumn('boothIds', 'text', required),
];

const accountTables = (schema: Schema) => [
  ['important', 'queue', 'activity', 'following', 'news'].reduce(
    (built, category) =>
      built.addColumn(`${category}Alerts`, 'smallint', startsAs(1)),
    dated(withId(schema.createTable('users')))
      .addColumn('subject', 'text', unique)
      .addColumn('email', 'text')
      .addColumn('displayName', 'text', required)
      .addColumn('avatarUrl', 'text')
      .addColumn('locale', 'text', required)
      .addColumn('analyticsConsent', 'smallint', required)
      .addColumn('noticeVersion', 'integer', required)
      .addColumn('consentedAt', 'bigint', required),
  ),
  personal(schema.createTable('devices'))
    .addColumn('pushHandle', 'text', primary)
    .addColumn('platform', 'text', required)
    .addColumn('updatedAt', 'bigint', required),
  dated(personal(schema.createTable('favourites')))
    .addColumn('circleId', 'text', partOf('circles.id'))
    .addPrimaryKeyConstraint('favourites_key', ['userId', 'circleId']),
  holding(schema.createTable('grants'))
    .addColumn('boothIds', 'text', required)
    .addColumn('gate', 'smallint', required)
    .addColumn('prizes', 'smallint', required),
  holding(schema.createTable('tickets'))
    .addColumn('code', 'text', unique)
    .addColumn('type', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('usedAt', 'bigint')
    .addColumn('deskManaged', 'smallint', startsAs(0)),
];

const queueTables = (schema: Schema) => [
  schema
    .createTable('queues')
    .addColumn('boothId', 'text', column =>
      partOf('booths.id')(column).primaryKey(),
    )
    .addColumn('queueOpen', 'smallint', startsAs(0))
    .addColumn('nowServing', 'integer', startsAs(0))
    .addColumn('lastIssued', 'integer', startsAs(0))
    .addColumn('lastNumber', 'integer')
    .addColumn('gaps', 'text', required)
    .addColumn('pace', 'text', required)
    .addColumn('lastJoinAt', 'bigint', startsAs(0))
    .addColumn('version', 'integer', startsAs(0)),
  dated(personal(withId(schema.createTable('queueCards'))))
    // No reference to check on every join: whoever adds a card or removes a booth holds its queue's lock.
    .addColumn('boothId', 'text', required)
    .addColumn('number', 'integer', required)
    .addColumn('code', 'text', unique)
    .addColumn('status', 'text', required)
    .addColumn('calledAt', 'bigint')
    .addColumn('servedAt', 'bigint')
    .addColumn('endReason', 'text')
    .addColumn('version', 'integer', startsAs(0))
    .addUniqueConstraint('queueCards_number', ['boothId', 'number']),
  withId(schema.createTable('scanLogs'))
    .addColumn('staffId', 'text', outlivesUser)
    .addColumn('kind', 'text')
    .addColumn('code', 'text', required)
    .addColumn('result', 'text', required)
    .addColumn('at', 'bigint', required),
];

const rallyTables = (schema: Schema) => [
  keyed(schema.createTable('checkpoints'))
    .addColumn('name', 'text', required)
    .addColumn('hall', 'text', refersTo('halls.code'))
    .addColumn('secret', 'text', required),
  personal(schema.createTable('stamps'))
    .addColumn('checkpointId', 'text', refersTo('checkpoints.id'))
    .addColumn('scannedAt', 'bigint', required)
    .addPrimaryKeyConstraint('stamps_key', ['userId', 'checkpointId']),
  keyed(schema.createTable('prizes'))
    .addColumn('name', 'text', required)
    .addColumn('requiredCount', 'integer', required)
    .addColumn('supply', 'integer', required)
    .addColumn('claimed', 'integer', startsAs(0)),
  personal(withId(schema.createTable('claims')))
    .addColumn('prizeId', 'text', refersTo('prizes.id'))
    .addColumn('code', 'text', unique)
    .addColumn('status', 'text', required)
    .addColumn('redeemedAt', 'bigint')
    .addUniqueConstraint('claims_once', ['userId', 'prizeId']),
];

const auctionTables = (schema: Schema) => [
  keyed(schema.createTable('artworks'))
    .addColumn('circleId', 'text', refersTo('circles.id'))
    .addColumn('title', 'text', required)
    .addColumn('medium', 'text', required)
    .addColumn('image', 'text', required)
    .addColumn('thumbnail', 'text', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required),
  keyed(schema.createTable('lots'))
    .addColumn('artworkId', 'text', refersTo('artworks.id'))
    .addColumn('startPrice', 'text', required)
    .addColumn('increment', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('plannedEndsAt', 'bigint', required)
    .addColumn('extendedMs', 'bigint', startsAs(0))
    .addColumn('currentBid', 'text')
    .addColumn('leaderUserId', 'text', outlivesUser)
    .addColumn('announcedStatus', 'text', startsAs('scheduled'))
    .addColumn('version', 'integer', startsAs(0)),
  dated(withId(schema.createTable('bids')))
    .addColumn('lotId', 'text', refersTo('lots.id'))
    .addColumn('userId', 'text', outlivesUser)
    .addColumn('alias', 'integer', required)
    .addColumn('amount', 'text', required)
    .addColumn('lotVersion', 'integer', required)
    .addUniqueConstraint('bids_order', ['lotId', 'lotVersion']),
];

const messageTables = (schema: Schema) => [
  message(withId(schema.createTable('announcements'))).addColumn(
    'circleId',
    'text',
  ),
  message(personal(schema.createTable('notifications')))
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text')
    .addColumn('silent', 'smallint', required)
    .addColumn('readAt', 'bigint')
    .addPrimaryKeyConstraint('notifications_key', ['id', 'userId']),
  dated(schema.createTable('replies'))
    // A reference would be checked on every join, though the user's row is locked.
    .addColumn('userId', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('fingerprint', 'text', required)
    .addColumn('status', 'integer', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('replies_key', ['key', 'userId']),
  dated(withId(schema.createTable('signals')))
    .addColumn('kind', 'text', required)
    .addColumn('targetId', 'text'),
];

/** Where Socket.IO's adapter puts what is too long for a NOTIFY. Nothing in it need outlive a crash. */
const adapterTable = (schema: Schema) =>
  schema
    .createTable('socket_io_attachments')
    .modifyFront(sql`unlogged`)
    .addColumn('id', 'bigserial', unique)
    .addColumn('created_at', 'timestamptz', column =>
      column.defaultTo(sql`now()`),
    )
    .addColumn('payload', 'bytea');

const INDEXED = {
  users: ['email'],
  tickets: ['userId', 'subject', 'email'],
  grants: ['userId'],
  devices: ['userId'],
  queueCards: ['userId'],
  scanLogs: ['staffId', 'code'],
  bids: ['userId'],
  notifications: ['userId'],
};

export async function createTables({schema}: Kysely<unknown>, engine: Engine) {
  const statements = [
    ...[
      catalogueTables,
      accountTables,
      queueTables,
      rallyTables,
      auctionTables,
      messageTables,
    ].flatMap((tables): Table[] => tables(schema)),
    ...(engine.createPool ? [adapterTable(schema)] : []),
    ...Object.entries(INDEXED).flatMap(([table, columns]) =>
      columns.map(column =>
        schema.createIndex(`${table}_${column}`).on(table).column(column),
      ),
    ),
    schema
      .createIndex('queueCards_called')
      .on('queueCards')
      .column('calledAt')
      .where(sql.ref('status'), '=', 'called'),
  ];
  for (const statement of statements) {
    await statement.execute();
  }
}
