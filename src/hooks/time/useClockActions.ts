import { v4 as generateUuid } from 'uuid';

import type { Snapshot } from '@/domain/types';

import { announceError } from '@/components/organisms';
import { queryKeys } from '@/data/queryKeys';
import { getCurrentInstant } from '@/domain/calendar';
import { type ClockEvent, findSequenceError, type SessionEvent } from '@/domain/workSessions';
import { overlayClockEvents } from '@/sync/clockQueue';

import { useUserSession } from '../session/useSession';

type SiteProof =
  { lat: number; lng: number; method: 'location' } | { method: 'qr'; qrToken: string };

type ClockActions = {
  recordClockIn: (site: { id: string; name: string }, proof: SiteProof) => void;
  recordSessionEvent: (workSessionId: string, type: Exclude<ClockEvent['type'], 'in'>) => void;
};

/** Queues clock events with the device's time, and announces why one cannot be queued. */
export function useClockActions(): ClockActions {
  const { outbox, queryClient } = useUserSession();

  function enqueueEvent(sessionEvent: SessionEvent): void {
    // A location request takes up to 20 s, after which the rendered clock can be out of date.
    const snapshot = queryClient.getQueryData<Snapshot>(queryKeys.snapshot());
    if (!snapshot) {
      return;
    }
    const sessions = overlayClockEvents(snapshot.clock, outbox.getAll());
    const errorCode = findSequenceError(sessions, sessionEvent);
    if (errorCode) {
      announceError(errorCode);
      return;
    }
    try {
      outbox.enqueue({ ...sessionEvent, kind: 'clockEvent' });
    } catch {
      announceError('clock_storage_full');
    }
  }

  return {
    recordClockIn({ id, name }, proof) {
      const event: ClockEvent = {
        at: getCurrentInstant(),
        id: generateUuid(),
        type: 'in',
        ...proof,
      };
      enqueueEvent({ event, site: { id, name }, workSessionId: event.id });
    },
    recordSessionEvent(workSessionId, type) {
      enqueueEvent({ event: { at: getCurrentInstant(), id: generateUuid(), type }, workSessionId });
    },
  };
}
