import type * as Sentry from '@sentry/react-native';
import {oneAtATime} from './oneAtATime';
import {settings} from './settings';

/** Query strings, checkpoint QRs, email addresses, and long words with a digit, as tokens and codes are. */
const PRIVATE = /\?\S+=\S*|RALLY:\S+|\S+@\S+|(?=[\w.~+/-]*\d)[\w.~+/-]{8,}/g;

const inTurn = oneAtATime();
let consented = false;
let started: typeof Sentry | null = null;

const mask = (text: string | undefined) => text?.replace(PRIVATE, '[hidden]');

function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    message: mask(event.message),
    exception: {
      values: event.exception?.values?.map(error => ({
        ...error,
        value: mask(error.value),
      })),
    },
  };
}

function start(dsn: string): typeof Sentry {
  // Required here, so that none of its code runs before consent.
  const sentry: typeof Sentry = require('@sentry/react-native');
  sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    tracePropagationTargets: [],
    beforeSend: event => (consented ? scrub(event) : null),
  });
  return sentry;
}

async function reconcile() {
  if (consented && settings.sentryDsn) {
    started ??= start(settings.sentryDsn);
  } else {
    await started?.close();
    started = null;
  }
}

export function setCrashReporting(on: boolean): void {
  consented = on;
  void inTurn(reconcile);
}
