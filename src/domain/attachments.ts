import { z } from 'zod';

import type { Schemas } from './types';

import { toLocalDate, toLocalTime } from './calendar';
import { buildOptionalTextSchema } from './text';

export type Attachment = Schemas['AttachmentResponse'];

const MAX_FILE_BYTES = 15 * 1024 * 1024;

export const captionFormSchema = z.object({ caption: buildOptionalTextSchema(500) });

/** Returns the error code with which the server would refuse a file of sizeBytes. */
export function findSizeError(sizeBytes: number): string | undefined {
  if (sizeBytes === 0) {
    return 'file_empty';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'file_too_large' : undefined;
}

/** File names in a case file are German, like its PDFs. */
export function buildPhotoName(instant: string, contentType: string): string {
  const extension = contentType.replace('image/', '').replace('jpeg', 'jpg');
  return `Foto-${toLocalDate(instant)}-${toLocalTime(instant).replace(':', '')}.${extension}`;
}
