import { useEffect, useState } from 'react';

import { useAppStatusListener } from '@/context/device';
import { getCurrentInstant, MINUTE_MS } from '@/domain/calendar';

/** The current instant, updated at each full minute and on return to the app. */
export function useNow(): string {
  const [now, setNow] = useState(getCurrentInstant);

  useAppStatusListener((status) => {
    if (status === 'active') {
      setNow(getCurrentInstant());
    }
  });
  useEffect(() => {
    const timer = setTimeout(
      () => setNow(getCurrentInstant()),
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
    return () => clearTimeout(timer);
  }, [now]);

  return now;
}
