import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { CaseMonth, ServiceMonth, ServiceRecord } from '@/domain/serviceRecords';

import { useDevice } from '@/context/device';
import { postServiceRecord } from '@/data/services/serviceRecords';

import { useUserSession } from '../session/useSession';
import { buildServiceMonthKey } from './useServiceMonth';

type Signature = { entryVersions: string; pngBase64: string; signerName: string };

/** Signs one record. Every attempt sends the same id, so a retry creates no second record. */
export function useSignRecord(
  caseMonth: CaseMonth,
): UseMutationResult<ServiceRecord, Error, Signature> {
  const { api, queryClient } = useUserSession();
  const { createFormFile } = useDevice();
  const [id] = useState(() => generateUuid());

  return useMutation({
    mutationFn: ({ entryVersions, pngBase64, signerName }) =>
      postServiceRecord(api, {
        ...caseMonth,
        entryVersions,
        id,
        signature: createFormFile({
          base64: pngBase64,
          contentType: 'image/png',
          fileName: 'signature.png',
        }),
        signerName,
      }),
    // Success locks entries, and a refusal can mean that they changed.
    onSettled: () => void queryClient.invalidateQueries(),
    onSuccess(record) {
      queryClient.setQueryData<ServiceMonth>(buildServiceMonthKey(caseMonth), (serviceMonth) => ({
        records: [...(serviceMonth?.records.filter((other) => other.id !== id) ?? []), record],
        unsignedMinutes: 0,
        unsignedRows: [],
      }));
    },
  });
}
