export type Coordinates = { lat: number; lng: number };

// Both numbers need decimals, which keeps a decimal comma distinct from the separating one.
const POSITION_PATTERN = /^\(?(-?\d+[.,]\d+)(?:°\s*N?)?[\s,;]+(-?\d+[.,]\d+)(?:°\s*[EO]?)?\)?$/;

/** Parses decimal degrees as map apps copy them, latitude first. */
export function parsePosition(text: string): Coordinates | undefined {
  const [, latText, lngText] = POSITION_PATTERN.exec(text.trim()) ?? [];
  if (!latText || !lngText) {
    return undefined;
  }
  const lat = Number(latText.replace(',', '.'));
  const lng = Number(lngText.replace(',', '.'));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
}

export function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
