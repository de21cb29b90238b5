import { postOfflineView } from '@/data/services/sync';

import type { OperationHandler } from './types';

/** Reports to the access log that the user opened a case. */
export type CaseViewOperation = { at: string; caseId: string; id: string; kind: 'caseView' };

export const caseViewHandler: OperationHandler<CaseViewOperation> = {
  dependsOn: () => false,
  queue: 'records',
  send: ({ at, caseId, id }, { api }) => postOfflineView(api, caseId, { at, id }),
};
