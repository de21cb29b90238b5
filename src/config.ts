const DEVELOPMENT_API_ORIGIN = 'http://localhost:8000';

/** Validates the build-time value of FALLNAH_API_ORIGIN. Release builds require HTTPS. */
export function resolveApiOrigin(
  configuredOrigin: string | undefined,
  isDevelopment: boolean,
): string {
  const origin = configuredOrigin ?? (isDevelopment ? DEVELOPMENT_API_ORIGIN : '');
  if (!isDevelopment && !origin.startsWith('https://')) {
    throw new Error(`FALLNAH_API_ORIGIN must start with https://, got "${origin}"`);
  }
  return origin.replace(/\/$/, '');
}
