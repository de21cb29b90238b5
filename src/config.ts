const DEVELOPMENT_API_PORT = 8000;

type BuildSettings = {
  /** Metro's URL in a debug build, or the location of the embedded bundle. */
  bundleUrl: string;
  /** The build-time value of FALLNAH_API_ORIGIN. */
  configuredOrigin: string | undefined;
  isDevelopment: boolean;
};

/** A release build requires an HTTPS origin. A debug build defaults to the host that runs Metro. */
export function resolveApiOrigin({
  bundleUrl,
  configuredOrigin = '',
  isDevelopment,
}: BuildSettings): string {
  const origin = configuredOrigin.trim().replace(/\/$/, '');
  if (!isDevelopment && !origin.startsWith('https://')) {
    throw new Error(`FALLNAH_API_ORIGIN must start with https://, got "${origin}"`);
  }
  if (origin) {
    return origin;
  }
  const metroHost = bundleUrl.startsWith('http') ? new URL(bundleUrl).hostname : 'localhost';
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
