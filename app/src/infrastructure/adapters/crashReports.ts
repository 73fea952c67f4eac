import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { CrashReports } from '../../domain/services';

const PRIVATE_TEXT = {
  bearerToken: /Bearer\s+\S+/gi,
  emailAddress: /[^\s@/"<>()]{1,64}(@|%40)[^\s@/"<>()]+/g,
  urlQuery: /\?[\w%.-]+=\S*/g,
  opaqueToken: /[\w-]{32,}/g,
};

const redact = (text: string | undefined): string | undefined =>
  text && Object.values(PRIVATE_TEXT).reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);

/** Drops whole each part that can carry a request or a form, because no pattern recognizes a street address. */
function withoutPrivateData({ user, request, extra, breadcrumbs, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(exception => ({ ...exception, value: redact(exception.value) }));
  return { ...event, message: redact(event.message), exception: values && { values } };
}

/** From here on, Sentry also hears of native crashes, uncaught errors and unhandled rejections. Off without a DSN. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      beforeSend: withoutPrivateData,
      // A native crash skips beforeSend, so breadcrumbs, which hold URLs and console text, are never recorded.
      maxBreadcrumbs: 0,
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableAutoSessionTracking: false,
      // Reports that cannot be sent are dropped, but a crash has to wait on disk for the next launch.
      maxCacheItems: 1,
    });
  }
  return { report: error => void captureException(error) };
}
