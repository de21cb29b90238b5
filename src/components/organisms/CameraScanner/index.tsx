import type { ReactNode } from 'react';

import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PermissionState } from '@/device/types';

import { Button, Icon, Typography } from '@/components/atoms';
import { ScanFrame } from '@/components/molecules';
import { useAppStatus, useDevice } from '@/context/device';

type Props = {
  onScan: (value: string) => void;
  permission: {
    openSettings: () => void;
    requestPermission: () => Promise<unknown>;
    state: PermissionState | undefined;
  };
};

/** A QR viewfinder that asks for the camera permission and shows a denial. */
export function CameraScanner({
  onScan,
  permission: { openSettings, requestPermission, state },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { QrScanner } = useDevice();
  const isActive = useAppStatus() === 'active';

  useEffect(() => {
    if (state === 'undetermined') {
      void requestPermission();
    }
  }, [requestPermission, state]);

  return (
    <ScanFrame>
      {state === 'granted' && isActive && <QrScanner onScan={onScan} />}
      {state === 'denied' && (
        <>
          <Icon glyph={CameraOff} size={32} />
          <Typography centered color="muted" variant="caption">
            {t('auth.cameraDenied')}
          </Typography>
          <Button label={t('common.openSettings')} onPress={openSettings} variant="text" />
        </>
      )}
    </ScanFrame>
  );
}
