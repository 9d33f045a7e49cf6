import {routes, toIso} from '@companion/core';
import type {Api} from '../http/api';
import {scanCode} from './scan';

export function scanRoutes(api: Api) {
  api.read(routes.myTickets, async user => {
    const rows = await api.backend.db
      .selectFrom('tickets')
      .select(['id', 'code', 'type', 'status', 'usedAt'])
      .where('userId', '=', user.id)
      .orderBy('code')
      .execute();
    return rows.map(row => ({
      ...row,
      usedAt: row.usedAt === null ? null : toIso(row.usedAt),
    }));
  });

  api.write(routes.scan, (work, staff, {body}) =>
    scanCode(work, staff.id, body.code, body.boothId),
  );
}
