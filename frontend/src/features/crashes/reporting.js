import { useEffect } from 'react';
import { useServerSettingsQuery } from '../../api/serviceApi';
import { loadSentry } from './loadSentry';
import { scrubReport } from './scrub';

const OPTIONS = {
  beforeSend: scrubReport,
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  // The SDK sends all of these past `beforeSend`.
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableAppHangTracking: false,
  enableWatchdogTerminationTracking: false,
  enableAutoSessionTracking: false,
  sendClientReports: false,
};

let starting = null;

async function start(dsn) {
  const sentry = await loadSentry();
  sentry.init({ ...OPTIONS, dsn });
  return sentry;
}

/** Turns crash reports on if the server names a Sentry DSN. */
export function useCrashReports() {
  const dsn = useServerSettingsQuery().data?.sentry_dsn;
  useEffect(() => {
    // The app works as well without them.
    if (dsn) starting ??= start(dsn).catch(() => null);
  }, [dsn]);
}

/** For an error that was caught, and so never reaches Sentry's own handlers. */
export const reportCrash = async (error) => void (await starting)?.captureException(error);
