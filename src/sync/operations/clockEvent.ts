import type { SessionEvent } from '@/domain/workSessions';

import { postClockEvent } from '@/data/services/time';

import type { OperationHandler } from './types';

import { updateSnapshot } from '../snapshot';

export type ClockEventOperation = SessionEvent & { kind: 'clockEvent' };

export const clockEventHandler: OperationHandler<ClockEventOperation> = {
  // A refused clock-in blocks the rest of its session, which the server would otherwise apply to
  // any open session. No other refusal blocks an event.
  dependsOn: ({ workSessionId }, { operation, state }) =>
    operation.kind === 'clockEvent' &&
    operation.workSessionId === workSessionId &&
    (state === 'pending' || operation.event.type === 'in'),
  queue: 'records',
  async send({ event }, { api, queryClient }) {
    const clock = await postClockEvent(api, event);
    await updateSnapshot(queryClient, (snapshot) => ({ ...snapshot, clock }));
  },
};
