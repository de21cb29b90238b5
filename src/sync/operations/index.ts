import type { OperationHandler } from './types';

import { appointmentHandler, type AppointmentOperation } from './appointment';
import { attachmentHandler, type AttachmentOperation } from './attachment';
import { caseViewHandler, type CaseViewOperation } from './caseView';
import { clockEventHandler, type ClockEventOperation } from './clockEvent';
import { entryHandler, type EntryOperation } from './entry';

/** Operations are stored on phones: changing a shape requires a store migration. */
export type Operation =
  | AppointmentOperation
  | AttachmentOperation
  | CaseViewOperation
  | ClockEventOperation
  | EntryOperation;

const HANDLERS: { [Payload in Operation as Payload['kind']]: OperationHandler<Payload> } = {
  appointment: appointmentHandler,
  attachment: attachmentHandler,
  caseView: caseViewHandler,
  clockEvent: clockEventHandler,
  entry: entryHandler,
};

export function getHandler(operation: Operation): OperationHandler<Operation> {
  return HANDLERS[operation.kind] as OperationHandler<Operation>;
}
