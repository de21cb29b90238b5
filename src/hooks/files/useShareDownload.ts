import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDevice } from '@/context/device';
import { downloadFile } from '@/data/services/files';

import { useUserSession } from '../session/useSession';
import { useShareFile } from './useShareFile';

export type Download = { contentType: string; fileName: string; path: string };

/** Downloads an API path, such as `/files/<key>`, and shares it. The caller reports errors. */
export function useShareDownload(): UseMutationResult<void, Error, Download> {
  const { api } = useUserSession();
  const { encodeBase64 } = useDevice();
  const shareFile = useShareFile();
  return useMutation({
    async mutationFn({ contentType, fileName, path }) {
      const base64 = encodeBase64(await downloadFile(api, path));
      await shareFile({ base64, contentType, fileName });
    },
  });
}
