import {localize, type Hall, type Rect} from '@companion/core';
import {groupBy, keyBy} from 'lodash-es';
import {fromJson} from '../../db/columns';
import type {FileName} from '../files';
import {counted, someNames} from '../findings';
import {primaryKeyOf, type AnyRow, type StoredRow} from '../stored';
import type {Changes} from './changes';
import type {Sources} from './context';

type Review = Pick<Sources, 'folder' | 'findings'>;

/** What the organiser knows a row by. */
export function labelOf(row: StoredRow<FileName>): string {
  const {code, key, date, subject, email} = row as AnyRow;
  return 'kind' in row
    ? localize(fromJson(row.name), 'en') || row.kind
    : String(code ?? key ?? date ?? subject ?? email ?? 'a deleted account');
}

export const fileOf = ({folder}: Review, name: FileName) => ({
  file: folder[name]?.file ?? `${name}.csv`,
});

export const isOffImage = (
  {x, y, w, h}: Rect,
  hall: Pick<Hall, 'width' | 'height'>,
) => x < 0 || y < 0 || x + w > hall.width || y + h > hall.height;

/** A row may not go while one that stays refers to it. */
export function refuseOrphans(review: Review, changes: Changes) {
  function check<Name extends FileName>(
    child: Name,
    parent: FileName,
    targets: (row: StoredRow<Name>) => (string | null)[],
  ) {
    if (changes[parent].removed.length === 0) {
      return;
    }
    const users = groupBy(
      changes[child].after.flatMap(row => targets(row).map(id => ({id, row}))),
      'id',
    );
    for (const removed of changes[parent].removed) {
      const rows = users[String((removed as AnyRow)[primaryKeyOf(parent)])];
      if (rows) {
        review.findings.problem(
          fileOf(review, parent),
          `--prune cannot remove ${labelOf(removed)}, which these ${child} still have: ${someNames(rows.map(({row}) => labelOf(row)))}.`,
        );
      }
    }
  }
  check('booths', 'halls', booth => [booth.hall]);
  check('places', 'halls', place => [place.hall, place.leadsTo]);
  check('checkpoints', 'halls', checkpoint => [checkpoint.hall]);
  check('circles', 'booths', circle => fromJson(circle.boothIds));
  check('staff', 'booths', grant => fromJson(grant.boothIds));
  check('artworks', 'circles', artwork => [artwork.circleId]);
  check('lots', 'artworks', lot => [lot.artworkId]);
}

/** What is allowed while an event is being put together, but is seldom meant to stay. */
export function noteOddities(review: Review, changes: Changes) {
  const note = (name: FileName, what: string, rows: StoredRow<FileName>[]) => {
    if (rows.length > 0) {
      review.findings.note(
        fileOf(review, name),
        `${what}: ${someNames(rows.map(labelOf))}.`,
      );
    }
  };
  const halls = keyBy(changes.halls.after, 'code');
  note(
    'booths',
    "off their hall's image",
    changes.booths.after.filter(booth => {
      const hall = halls[booth.hall];
      return hall && isOffImage(booth, hall);
    }),
  );
  note(
    'circles',
    'without a booth',
    changes.circles.after.filter(circle => circle.boothIds === '[]'),
  );
  note(
    'staff',
    'with nothing granted',
    changes.staff.added.filter(
      ({boothIds, gate, prizes}) => boothIds === '[]' && !gate && !prizes,
    ),
  );
  const checkpoints = changes.checkpoints.after.length;
  note(
    'prizes',
    `out of reach with ${counted(checkpoints, 'checkpoint')}`,
    changes.prizes.after.filter(prize => prize.requiredCount > checkpoints),
  );
}
