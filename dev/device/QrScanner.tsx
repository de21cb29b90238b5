import { type ReactNode, useEffect, useState } from 'react';

import type { QrScannerProps } from '@/device/types';

import { subscribeToPhone } from '../phoneState';

type DemoCode = { code: string; label: string };

/** Offers the development server's sign-in codes, or its site codes once signed in. */
export function QrScanner({ onScan }: QrScannerProps): ReactNode {
  const [demoCodes, setDemoCodes] = useState<DemoCode[]>([]);

  useEffect(() => subscribeToPhone('scan', onScan), [onScan]);
  useEffect(() => {
    const url = localStorage.getItem('keychain') ? '/api/dev/site-codes' : '/api/dev/sign-in-codes';
    void fetch(url, { method: 'POST' })
      .then((response) => (response.ok ? response.json() : []))
      .then(setDemoCodes, () => undefined);
  }, []);

  return (
    <div className="scanner" data-testid="qr-scanner">
      {demoCodes.map(({ code, label }) => (
        <button key={code} onClick={() => onScan(code)}>
          {label}
        </button>
      ))}
    </div>
  );
}
