import type { FC } from 'react';

export const AttachmentList: FC<{ caseId: string; entryId?: string; readOnly: boolean }> = () =>
  null;
