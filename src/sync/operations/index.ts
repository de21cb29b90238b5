import type { OperationHandler } from './types';

import { appointmentHandler, type AppointmentOperation } from './appointment';
import { caseViewHandler, type CaseViewOperation } from './caseView';
import { entryHandler, type EntryOperation } from './entry';

/** Operations are stored on phones: changing a shape requires a store migration. */
export type Operation = AppointmentOperation | CaseViewOperation | EntryOperation;

const HANDLERS: { [Payload in Operation as Payload['kind']]: OperationHandler<Payload> } = {
  appointment: appointmentHandler,
  caseView: caseViewHandler,
  entry: entryHandler,
};

export function getHandler(operation: Operation): OperationHandler<Operation> {
  return HANDLERS[operation.kind] as OperationHandler<Operation>;
}
