import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraRef,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { QrScannerProps } from '../types';

import { decodeSnapshot } from './qrDecoder';

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];
const POLL_INTERVAL_MS = 250;

function IosScanner({ onScan }: QrScannerProps): ReactNode {
  const objectOutput = useObjectOutput({
    onObjectsScanned(objects) {
      const value = objects.find((object) => isScannedCode(object))?.value;
      if (value) {
        onScan(value);
      }
    },
    types: OBJECT_TYPES,
  });

  return <Camera device="back" isActive outputs={[objectOutput]} style={StyleSheet.absoluteFill} />;
}

async function scanPreview(camera: CameraRef): Promise<string | undefined> {
  try {
    return await decodeSnapshot(await camera.takeSnapshot());
  } catch {
    // The frame contains no code, or the preview has not started yet.
    return undefined;
  }
}

// The camera's Android barcode plugin links ML Kit, which reports usage to Google.
function AndroidScanner({ onScan }: QrScannerProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let isMounted = true;
    let timeoutId = setTimeout(() => void pollPreview(), POLL_INTERVAL_MS);

    async function pollPreview(): Promise<void> {
      const value = cameraRef.current && (await scanPreview(cameraRef.current));
      if (!isMounted) {
        return;
      }
      // The interval starts after decoding, so a slow phone keeps time for touch events.
      timeoutId = setTimeout(() => void pollPreview(), POLL_INTERVAL_MS);
      if (value) {
        reportScan(value);
      }
    }

    return () => {
      isMounted = false;
      clearTimeout(timeoutId);
    };
  }, []);

  return (
    <Camera
      device="back"
      // The default mode, a SurfaceView, does not support the scan frame's clipping and layering.
      implementationMode="compatible"
      isActive
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function QrScanner(props: QrScannerProps): ReactNode {
  return Platform.OS === 'ios' ? <IosScanner {...props} /> : <AndroidScanner {...props} />;
}
