import {accountRoutes} from './account';
import {auctionRoutes} from './auction';
import {catalogueRoutes} from './catalogue';
import {notificationRoutes} from './notifications';
import {queueRoutes} from './queue';
import {rallyRoutes} from './rally';
import {scanRoutes} from './scans';

export * from './account';
export * from './auction';
export * from './catalogue';
export * from './events';
export * from './notifications';
export * from './primitives';
export * from './queue';
export * from './rally';
export * from './refusal';
export * from './route';
export * from './scans';

/** The whole HTTP interface. The server, the app and the OpenAPI file derive from it. */
export const routes = {
  ...catalogueRoutes,
  ...accountRoutes,
  ...queueRoutes,
  ...scanRoutes,
  ...notificationRoutes,
  ...rallyRoutes,
  ...auctionRoutes,
};
