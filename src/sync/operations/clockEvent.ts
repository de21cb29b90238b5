import type { Schemas } from '@/domain/types';

import type { OperationHandler } from './types';

export type ClockEventOperation = { event: Schemas['ClockEventRequest']; kind: 'clockEvent' };

export const clockEventHandler: OperationHandler<ClockEventOperation> = {
  dependsOn: (_, { operation }) => operation.kind === 'clockEvent',
  queue: 'records',
  send: ({ event }, { api }) => api.post('/clock-events', event),
};
