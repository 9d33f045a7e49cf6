import {accountRoutes} from './account/routes';
import {auctionRoutes} from './auction/routes';
import {catalogueRoutes} from './catalogue/routes';
import {notificationRoutes} from './notifications/routes';
import {queueRoutes} from './queue/routes';
import {rallyRoutes} from './rally/routes';
import {scanRoutes} from './scans/routes';

export const domains = [
  catalogueRoutes,
  accountRoutes,
  queueRoutes,
  scanRoutes,
  notificationRoutes,
  rallyRoutes,
  auctionRoutes,
];
