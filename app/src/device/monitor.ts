export interface Monitor {
  /** Names the user in later reports. */
  identify: (userId: string | null) => void;
  /** For an error that the app catches. Uncaught ones are reported without it. */
  report: (error: unknown) => void;
}

/** Reports to Sentry, or does nothing without a DSN. On the web, Sentry's code is a file of its own. */
export function createMonitor(dsn: string | undefined): Monitor {
  const sentry = dsn
    ? import('./monitor-sentry').then(
        ({ connectSentry }) => connectSentry(dsn),
        // A page that was opened offline cannot load it.
        () => undefined,
      )
    : undefined;
  return {
    identify: (userId) => void sentry?.then((monitor) => monitor?.identify(userId)),
    report: (error) => void sentry?.then((monitor) => monitor?.report(error)),
  };
}
