import type { ErrorReporter } from '../interfaces/error-reporter';

type SentrySdk = typeof import('@sentry/react-native');

/** Media URLs contain playback tokens. */
const URL_PATTERN = /https?:\/\/\S+/g;

/** Without a `dsn` nothing is reported. The SDK is imported lazily, to keep it out of the first load. */
export function createSentryErrorReporter(
  dsn: string | undefined,
  importSdk = (): Promise<SentrySdk> => import('@sentry/react-native'),
): ErrorReporter {
  const sdk = dsn
    ? importSdk()
        .then((Sentry) => initializeSentry(Sentry, dsn))
        .catch(() => undefined)
    : Promise.resolve(undefined);
  return {
    setUserId: (userId) =>
      void sdk.then((Sentry) => Sentry?.setUser(userId === null ? null : { id: userId })),
    reportError: (error, tags) =>
      void sdk.then((Sentry) => Sentry?.captureException(error, { tags })),
  };
}

function initializeSentry(Sentry: SentrySdk, dsn: string): SentrySdk {
  Sentry.init({
    dsn,
    // Breadcrumbs record request URLs.
    maxBreadcrumbs: 0,
    beforeSend(event) {
      for (const exception of event.exception?.values ?? []) {
        exception.value = exception.value?.replace(URL_PATTERN, '[url]');
      }
      return event;
    },
  });
  return Sentry;
}
