import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Coordinates } from './coordinates';
import type { Schemas } from './types';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

type Site = Schemas['SiteSummary'];

export type SiteDistance = { distanceM: number; isInside: boolean; site: Site };

/** Phones hold only the hash of a site's token, so that a clock-in requires the printed code. */
export function findSiteByToken(sites: Site[], qrToken: string): Site | undefined {
  const hash = bytesToHex(sha256(utf8ToBytes(qrToken)));
  return sites.find(({ qrTokenHash }) => qrTokenHash === hash);
}

/** Returns the great-circle distance by the haversine formula. */
function calculateDistanceM(a: Coordinates, b: Coordinates): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(a.lat * RADIANS_PER_DEGREE) *
      Math.cos(b.lat * RADIANS_PER_DEGREE) *
      Math.sin(((b.lng - a.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the nearest site whose radius contains position, otherwise the nearest of all. */
export function findNearestSite(sites: Site[], position: Coordinates): SiteDistance | undefined {
  const distances = sites
    .map((site) => {
      const distanceM = calculateDistanceM(position, site);
      return { distanceM, isInside: distanceM <= site.radiusM, site };
    })
    .sort((a, b) => a.distanceM - b.distanceM);
  return distances.find(({ isInside }) => isInside) ?? distances[0];
}
