// File content is never written to the read cache, and leaves memory with the view that shows it.
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDevice } from '@/context/device';
import { queryKeys } from '@/data/queryKeys';
import { downloadFile } from '@/data/services/files';
import { buildDataUri } from '@/device/dataUri';
import { isPhotoType } from '@/domain/fileTypes';
import { type AttachmentOperation, readQueuedFile } from '@/sync/operations/attachment';

import { useUserSession } from '../session/useSession';

/** Long enough to switch between a case's sections without loading the thumbnails again. */
const THUMBNAIL_RETENTION_MS = 60_000;

// A file never changes. `static` also exempts it from invalidation, which would log another export.
const FILE_QUERY_OPTIONS = { gcTime: 0, meta: { persist: false }, staleTime: 'static' } as const;

/** The base64 content of fileKey. A null fileKey loads nothing. */
export function useFileContent(
  caseId: string,
  fileKey: null | string,
  retentionMs = 0,
): UseQueryResult<string> {
  const { api } = useUserSession();
  const { encodeBase64 } = useDevice();
  return useQuery({
    ...FILE_QUERY_OPTIONS,
    gcTime: retentionMs,
    queryFn: fileKey
      ? async ({ signal }) => encodeBase64(await downloadFile(api, `/files/${fileKey}`, signal))
      : skipToken,
    queryKey: queryKeys.case(caseId, 'files', fileKey),
  });
}

export function useThumbnailUri(
  caseId: string,
  thumbnailFileKey: null | string,
): string | undefined {
  const { data: base64 } = useFileContent(caseId, thumbnailFileKey, THUMBNAIL_RETENTION_MS);
  return base64 && buildDataUri({ base64, contentType: 'image/jpeg' });
}

/** Decrypts a queued photo, unless it is larger than maxSizeBytes. */
export function useQueuedPhotoUri(
  operation: AttachmentOperation,
  maxSizeBytes = Infinity,
): string | undefined {
  const device = useDevice();
  const isEnabled = isPhotoType(operation.contentType) && operation.sizeBytes <= maxSizeBytes;
  const { data: uri } = useQuery({
    ...FILE_QUERY_OPTIONS,
    networkMode: 'always',
    queryFn: isEnabled
      ? async () => buildDataUri(await readQueuedFile(operation, device))
      : skipToken,
    // A disabled observer of the photo's key would keep the content in memory.
    queryKey: queryKeys.case(operation.caseId, 'queuedFiles', isEnabled ? operation.id : null),
  });
  return uri;
}
