import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Typography } from '@/components/atoms';
import { Notice, Sheet } from '@/components/molecules';
import { CameraScanner } from '@/components/organisms';
import { useAppStatusListener } from '@/context/device';
import { findSiteByToken } from '@/domain/siteMatching';
import { usePermission } from '@/hooks/device/usePermission';
import { useWorkingSet } from '@/hooks/sync/useWorkingSet';
import { useClockActions } from '@/hooks/time/useClockActions';

type Props = { onClose: () => void };

export function SiteScanSheet({ onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { sites } = useWorkingSet();
  const { recordClockIn } = useClockActions();
  const cameraPermission = usePermission('camera');
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  // A ref, because the scanner reports the next frame before a state update is rendered.
  const isMatchedRef = useRef(false);

  // The camera must not resume, and clock in, behind the lock screen.
  useAppStatusListener((status) => {
    if (status === 'background') {
      onClose();
    }
  });

  function handleScan(qrToken: string): void {
    if (isMatchedRef.current) {
      return;
    }
    const site = findSiteByToken(sites, qrToken);
    if (!site) {
      setIsCodeUnknown(true);
      return;
    }
    isMatchedRef.current = true;
    recordClockIn(site, { method: 'qr', qrToken });
    onClose();
  }

  return (
    <Sheet onClose={onClose} title={t('time.clock.scan')}>
      <CameraScanner onScan={handleScan} permission={cameraPermission} />
      {isCodeUnknown && <Notice message={t('time.errors.unknown_site_code')} tone="danger" />}
      <Typography centered color="muted" variant="caption">
        {t('time.clock.scanHint')}
      </Typography>
    </Sheet>
  );
}
