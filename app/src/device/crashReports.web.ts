import type * as Phone from './crashReports';

/** The preview is a local demo and reports to no one. */
export const setCrashReporting: typeof Phone.setCrashReporting = () => {};
