let reporter = Promise.resolve(null);

/** Loads Sentry in the background, and only when there is somewhere to report to. */
export function startCrashReports() {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  reporter = import("@/device/sentry")
    .then(({ startSentry }) => startSentry(dsn))
    .catch(() => null);
}

export const reportRenderError = (error) => reporter.then((report) => report?.(error));
