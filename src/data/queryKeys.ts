import type { QueryKey } from '@tanstack/react-query';

/**
 * Every key starts with the segments of its live-update topic, so a topic invalidates by prefix.
 * Case content must be under `case`, which is purged when the user loses access to the case.
 */
export const queryKeys = {
  billing: (...segments: unknown[]): QueryKey => ['billing', ...segments],
  case: (caseId: string, ...segments: unknown[]): QueryKey => ['cases', caseId, ...segments],
  /** Lists that span cases, such as the archive. */
  caseLists: (...segments: unknown[]): QueryKey => ['caseLists', ...segments],
  cases: (): QueryKey => ['cases'],
  organisation: (...segments: unknown[]): QueryKey => ['organisation', ...segments],
  snapshot: (): QueryKey => ['snapshot'],
  team: (...segments: unknown[]): QueryKey => ['team', ...segments],
  time: (...segments: unknown[]): QueryKey => ['time', ...segments],
};
