import {DAY_MS, eventInstant, localize, queueDayStart} from '@companion/core';
import {uniq} from 'lodash-es';
import {toFlag, toJson} from '../../db/columns';
import type {Spot} from '../findings';
import {toLocalText} from '../read/columns';
import {ifGiven, type Context, type Draft} from './context';

export const DEFAULT_SERVICE_MIN = 3;

export const draftDays = ({
  folder,
  findings,
  distinct,
}: Context): Draft<'days'>[] =>
  distinct(folder.days?.entries ?? [], 'date', day => day.date).map(
    ({date, opens, closes, at}) => {
      const opensAt = eventInstant(date, opens);
      const overnight = closes <= opens;
      const closesAt = eventInstant(date, closes) + (overnight ? DAY_MS : 0);
      if (overnight && queueDayStart(closesAt) > opensAt) {
        findings.problem(
          {...at, column: 'closes'},
          'is not after the opening time. Use the 24-hour clock, such as 18:00.',
        );
      }
      return {date, opensAt, closesAt};
    },
  );

export const draftHalls = ({keyed, pictures}: Context): Draft<'halls'>[] =>
  keyed('halls').map(({id, entry}) => {
    const {image, width, height} = pictures.get(entry.at) ?? {};
    return {
      code: id,
      name: toJson(toLocalText(entry.name)),
      image,
      width,
      height,
      metresPerPixel: entry.metres_per_pixel,
    };
  });

export const draftBooths = ({keyed, refer}: Context): Draft<'booths'>[] =>
  keyed('booths').map(({id, entry: {code, x, y, w, h, ...entry}}) => ({
    id,
    code,
    hall: refer('halls', entry.hall, entry.at, 'hall'),
    x,
    y,
    w,
    h,
    queueEnabled: ifGiven(entry.queue, on => toFlag(on ?? false)),
    plannedServiceMin: ifGiven(
      entry.avg_service_min,
      minutes => minutes ?? DEFAULT_SERVICE_MIN,
    ),
  }));

export const boothIdsIn = (
  {refer}: Context,
  {booths, at}: {booths?: string[] | null; at: Spot},
) => uniq(booths?.map(code => refer('booths', code, at, 'booths')));

export const draftCircles = (context: Context): Draft<'circles'>[] =>
  context.keyed('circles').map(({id, entry}) => {
    const {plain, ...names} = entry.name;
    const picture = context.pictures.get(entry.at);
    return {
      id,
      key: entry.key,
      name: plain ?? (localize(names, 'en') || Object.values(names)[0]),
      names: toJson(names),
      reading: entry.reading,
      description: ifGiven(entry.description, text =>
        toJson(toLocalText(text)),
      ),
      banner: ifGiven(entry.banner, () => picture?.image ?? null),
      thumbnail: ifGiven(entry.banner, () => picture?.thumbnail ?? null),
      tags: ifGiven(entry.tags, tags => toJson(tags ?? [])),
      socialLinks: ifGiven(entry.links, links => toJson(links ?? [])),
      boothIds: toJson(boothIdsIn(context, entry)),
    };
  });
