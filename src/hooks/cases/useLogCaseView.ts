import { useEffect } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getCurrentInstant } from '@/domain/calendar';

import { useUserSession } from '../session/useSession';

/**
 * Reports to the access log that the calling screen shows content of the case. The report always
 * goes through the outbox, because a phone that appears connected may not reach the server.
 */
export function useLogCaseView(caseId: string | undefined): void {
  const { outbox } = useUserSession();

  useEffect(() => {
    if (!caseId) {
      return;
    }
    try {
      outbox.enqueue({ at: getCurrentInstant(), caseId, id: generateUuid(), kind: 'caseView' });
    } catch {
      // A full disk must not keep a care worker from reading the case file.
    }
  }, [caseId, outbox]);
}
