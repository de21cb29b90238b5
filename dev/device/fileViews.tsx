import { type ReactNode, useCallback } from 'react';

import type { FileViewProps } from '@/device/types';

import { buildDataUri } from '@/device/dataUri';

import { createFile } from './files';

/** Uses the browser's own PDF viewer. */
export function PdfView({ file: { base64, contentType, fileName } }: FileViewProps): ReactNode {
  const loadDocument = useCallback(
    (frame: HTMLIFrameElement) => {
      const url = URL.createObjectURL(createFile({ base64, contentType, fileName }));
      frame.src = `${url}#toolbar=0&view=FitH`;
      return () => URL.revokeObjectURL(url);
    },
    [base64, contentType, fileName],
  );
  return (
    <iframe className="file-view" data-testid="pdf-view" ref={loadDocument} title={fileName} />
  );
}

export function PhotoView({ file, onError }: FileViewProps): ReactNode {
  return (
    <img alt={file.fileName} className="file-view" onError={onError} src={buildDataUri(file)} />
  );
}
