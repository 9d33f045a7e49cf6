import {hash} from 'node:crypto';
import {toIso, type Catalogue, type Circle} from '@companion/core';
import {isEmpty} from 'lodash-es';
import {fromJson} from '../db/columns';
import type {Db, Row} from '../db/tables';
import {mediaUrl} from './media';

const ON_FLOOR = ['id', 'hall', 'x', 'y', 'w', 'h'] as const;

function presentCircle(row: Row<'circles'>): Circle {
  const names = fromJson(row.names);
  return {
    id: row.id,
    name: row.name,
    ...(!isEmpty(names) && {names}),
    reading: row.reading,
    description: fromJson(row.description),
    bannerUrl: row.banner && mediaUrl(row.banner),
    thumbnailUrl: row.thumbnail && mediaUrl(row.thumbnail),
    tags: fromJson(row.tags),
    socialLinks: fromJson(row.socialLinks),
    boothIds: fromJson(row.boothIds),
  };
}

/** Changes with every import. */
export const readRevision = async (db: Db) =>
  (await db.selectFrom('event').select('revision').executeTakeFirst())
    ?.revision ?? '';

/** All that only an import changes. Live queue figures stay out, so that it can be cached. */
export async function readCatalogue(db: Db): Promise<Catalogue> {
  const [event, days, halls, booths, places, circles] = await Promise.all([
    db.selectFrom('event').select('name').executeTakeFirst(),
    db.selectFrom('days').selectAll().orderBy('date').execute(),
    db
      .selectFrom('halls')
      .select(['code', 'name', 'image', 'width', 'height', 'metresPerPixel'])
      .orderBy('position')
      .orderBy('code')
      .execute(),
    db
      .selectFrom('booths')
      .select([...ON_FLOOR, 'code', 'queueEnabled'])
      .orderBy('position')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('places')
      .select([...ON_FLOOR, 'kind', 'name', 'leadsTo'])
      .orderBy('position')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('circles')
      .selectAll()
      .orderBy('position')
      .orderBy('id')
      .execute(),
  ]);
  const content = {
    eventName: event ? fromJson(event.name) : {},
    days: days.map(day => ({
      date: day.date,
      opensAt: toIso(day.opensAt),
      closesAt: toIso(day.closesAt),
    })),
    halls: halls.map(({image, ...hall}) => ({
      ...hall,
      name: fromJson(hall.name),
      imageUrl: mediaUrl(image),
    })),
    booths: booths.map(booth => ({
      ...booth,
      queueEnabled: Boolean(booth.queueEnabled),
    })),
    places: places.map(place => ({...place, name: fromJson(place.name)})),
    circles: circles.map(presentCircle),
  };
  return {
    version: hash('sha1', JSON.stringify(content), 'base64url'),
    ...content,
  };
}
