import type { OperationHandler } from './types';

export type AttachmentOperation = {
  caption: string;
  caseId: string;
  entryId: null | string;
  fileName: string;
  id: string;
  kind: 'attachment';
};

export const attachmentHandler: OperationHandler<AttachmentOperation> = {
  dependsOn: ({ entryId }, { operation }) =>
    operation.kind === 'entry' && operation.entry.id === entryId,
  queue: 'files',
  send: (operation, { api }) => api.postForm('/attachments', operation),
};
