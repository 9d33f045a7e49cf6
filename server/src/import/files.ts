import {PLACE_KINDS} from '@companion/core';
import {
  cell,
  optional,
  orEmpty,
  texts,
  timed,
  type Values,
} from './read/columns';
import {clock, date, instant} from './read/dates';
import {baht, coordinate, count, extent, minutes, scale} from './read/numbers';
import type {Entry, Table} from './read/table';
import {
  codeOf,
  email,
  flag,
  key,
  line,
  link,
  listOf,
  oneOf,
  paragraph,
} from './read/text';

const rectangle = {
  x: cell(coordinate),
  y: cell(coordinate),
  w: cell(extent),
  h: cell(extent),
};

const person = {
  subject: optional(cell(codeOf(255))),
  email: optional(cell(email)),
};

/** Letter for letter, since a file's name on disk may not be normalised. */
const imagePath = cell(text => text.replaceAll('\\', '/'));

const placeKind = oneOf(PLACE_KINDS, {toilet: 'toilets wc restroom'});

const ticketStatus = oneOf(['valid', 'used', 'void'], {
  void: 'voided cancelled canceled refunded',
});

/** The files of an event folder, and their columns. */
export const FILES = {
  days: {
    event_name: orEmpty(texts(line)),
    date: timed(date),
    opens: timed(clock),
    closes: timed(clock),
  },
  halls: {
    code: cell(key),
    name: texts(line),
    image: imagePath,
    metres_per_pixel: cell(scale),
  },
  booths: {
    code: cell(key),
    hall: cell(key),
    ...rectangle,
    queue: optional(cell(flag)),
    avg_service_min: optional(cell(minutes)),
  },
  places: {
    hall: cell(key),
    kind: cell(placeKind),
    name: orEmpty(texts(line)),
    ...rectangle,
    leads_to: optional(cell(key)),
  },
  circles: {
    key: cell(key),
    name: texts(line),
    booths: orEmpty(cell(listOf(key))),
    tags: optional(cell(listOf(line))),
    reading: optional(cell(line)),
    description: optional(texts(paragraph)),
    banner: optional(imagePath),
    links: optional(cell(listOf(link))),
  },
  staff: {
    ...person,
    booths: optional(cell(listOf(key, Infinity))),
    gate: optional(cell(flag)),
    prizes: optional(cell(flag)),
  },
  tickets: {
    code: cell(codeOf(512)),
    type: cell(line),
    ...person,
    status: optional(cell(ticketStatus)),
  },
  checkpoints: {
    key: cell(key),
    name: texts(line),
    hall: cell(key),
    secret: optional(cell(key)),
  },
  prizes: {
    key: cell(key),
    name: texts(line),
    required_count: cell(count),
    stock: cell(count),
  },
  artworks: {
    key: cell(key),
    circle: cell(key),
    title: texts(line),
    medium: cell(line),
    image: imagePath,
  },
  lots: {
    key: cell(key),
    artwork: cell(key),
    start_price: cell(baht),
    increment: cell(baht),
    starts_at: timed(instant),
    ends_at: timed(instant),
  },
};

export type FileName = keyof typeof FILES;
export const FILE_NAMES = Object.keys(FILES) as FileName[];

type ValuesOf<Name extends FileName> = Values<(typeof FILES)[Name]>;
export type EntryOf<Name extends FileName> = Entry<ValuesOf<Name>>;
export type Folder = {[Name in FileName]?: Table<ValuesOf<Name>>};
