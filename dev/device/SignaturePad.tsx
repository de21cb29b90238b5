import { type PointerEvent, type ReactNode, useCallback } from 'react';

import type { SignaturePadProps } from '@/device/types';

import { extractBase64 } from '@/device/dataUri';

const PIXEL_RATIO = 2;

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  return canvas.getContext('2d') as CanvasRenderingContext2D;
}

function startStroke({ currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>): void {
  currentTarget.setPointerCapture(nativeEvent.pointerId);
  getContext(currentTarget).beginPath();
  getContext(currentTarget).moveTo(nativeEvent.offsetX, nativeEvent.offsetY);
}

function extendStroke({ currentTarget, nativeEvent }: PointerEvent<HTMLCanvasElement>): void {
  if (currentTarget.hasPointerCapture(nativeEvent.pointerId)) {
    getContext(currentTarget).lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    getContext(currentTarget).stroke();
  }
}

export function SignaturePad({ inkColor, onChange, paperColor }: SignaturePadProps): ReactNode {
  const initializeCanvas = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      if (!canvas) {
        return;
      }
      canvas.width = canvas.clientWidth * PIXEL_RATIO;
      canvas.height = canvas.clientHeight * PIXEL_RATIO;
      const context = getContext(canvas);
      context.fillStyle = paperColor;
      context.fillRect(0, 0, canvas.width, canvas.height);
      context.scale(PIXEL_RATIO, PIXEL_RATIO);
      context.lineCap = 'round';
      context.lineJoin = 'round';
      context.lineWidth = 2;
      context.strokeStyle = inkColor;
    },
    [inkColor, paperColor],
  );

  return (
    <canvas
      className="signature-pad"
      data-testid="signature-pad"
      onLostPointerCapture={({ currentTarget }) =>
        onChange(extractBase64(currentTarget.toDataURL()))
      }
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      ref={initializeCanvas}
    />
  );
}
