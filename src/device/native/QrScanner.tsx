import decodeQR from 'qr/decode.js';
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

const OBJECT_TYPES: ScannedObjectType[] = ['qr'];
const DECODE_SIZE_PX = 400;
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

async function decodeSnapshot(camera: CameraRef): Promise<string> {
  const snapshot = await camera.takeSnapshot();
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  const square = snapshot.crop(left, top, left + side, top + side);
  const resized = square.resize(DECODE_SIZE_PX, DECODE_SIZE_PX);
  try {
    const { buffer, height, width } = resized.toRawPixelData();
    return decodeQR({ data: new Uint8Array(buffer), height, width });
  } finally {
    for (const image of [resized, square, snapshot]) {
      image.dispose();
    }
  }
}

// The camera's Android barcode plugin links ML Kit, which reports usage to Google.
function AndroidScanner({ onScan }: QrScannerProps): ReactNode {
  const cameraRef = useRef<CameraRef>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    let isDecoding = false;
    const interval = setInterval(() => {
      if (isDecoding || !cameraRef.current) {
        return;
      }
      isDecoding = true;
      decodeSnapshot(cameraRef.current)
        .then((value) => reportScan(value))
        // A frame without a code rejects, as does a preview that has not started yet.
        .catch(() => undefined)
        .finally(() => {
          isDecoding = false;
        });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return <Camera device="back" isActive ref={cameraRef} style={StyleSheet.absoluteFill} />;
}

export const QrScanner = Platform.OS === 'ios' ? IosScanner : AndroidScanner;
