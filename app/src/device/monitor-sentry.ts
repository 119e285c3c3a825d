import * as Sentry from '@sentry/react-native';
import type { Monitor } from './monitor';

/** These catch errors and name the release. The others record requests, console text and taps. */
const integrationNames = [
  'ReactNativeErrorHandlers',
  'GlobalHandlers',
  'Dedupe',
  'Release',
  'RewriteFrames',
];

/** An error's message may quote her words, and the parser can take a line of it for a frame. */
function withoutMessage({
  type,
  value = '',
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  const unquoted = (text = '') => (value.includes(text) ? undefined : text);
  const frames = (stacktrace?.frames ?? [])
    .filter(({ lineno, colno }) => lineno !== undefined && colno !== undefined)
    .map((frame) => ({
      filename: unquoted(frame.filename?.split(/[?#]/)[0]),
      function: unquoted(frame.function),
      lineno: frame.lineno,
      colno: frame.colno,
      in_app: frame.in_app,
    }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames },
  };
}

function allowedPartOf(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, debug_meta } =
    event;
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, debug_meta },
    user: { id: event.user?.id },
    exception: { values: event.exception?.values?.map(withoutMessage) },
  };
}

export function connectSentry(dsn: string): Monitor {
  Sentry.init({
    dsn,
    integrations: (all) => all.filter(({ name }) => integrationNames.includes(name)),
    beforeSend: allowedPartOf,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    sendClientReports: false,
    // Native events would bypass `beforeSend`, so the native SDKs only store and deliver ours.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
  });
  return {
    identify: (userId) => Sentry.setUser(userId === null ? null : { id: userId }),
    report: (error) => void Sentry.captureException(error),
  };
}
