import { useEffect, useMemo, useState } from 'react';

import { useDevice } from '@/context/device';

const CASE_LINK_PATTERN = /^fallnah:\/\/cases\/([\da-f-]{36})\/?(?:[?#].*)?$/;

export type CaseLink = { caseId: string | undefined; clearLink: () => void };

/** Holds the latest `fallnah://cases/<id>` link until the unlocked navigator follows it. */
export function useCaseLink(): CaseLink {
  const { deepLinks } = useDevice();
  const [url, setUrl] = useState<null | string>(null);

  useEffect(() => {
    void deepLinks.getInitialUrl().then(setUrl);
    return deepLinks.subscribe(setUrl);
  }, [deepLinks]);

  return useMemo(
    () => ({
      caseId: url?.toLowerCase().match(CASE_LINK_PATTERN)?.[1],
      clearLink: () => setUrl(null),
    }),
    [url],
  );
}
