import { postOfflineView } from '@/data/services/sync';

import type { OperationHandler } from './types';

/** Reports a case that was opened from the cache to the access log. */
export type CaseViewOperation = { at: string; caseId: string; id: string; kind: 'caseView' };

export const caseViewHandler: OperationHandler<CaseViewOperation> = {
  dependsOn: () => false,
  queue: 'records',
  send: ({ at, caseId, id }, { api }) => postOfflineView(api, caseId, { at, id }),
};
