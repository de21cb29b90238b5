import { type ReactNode, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../types';

import { extractBase64 } from '../dataUri';

const CANVAS_ONLY_CSS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: 0; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, onChange, paperColor }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      backgroundColor={paperColor}
      imageType="image/png"
      minWidth={1}
      // readSignature returns its result through onOK.
      onEnd={() => canvasRef.current?.readSignature()}
      // iOS can terminate the web view in the background. It then reloads without the drawing.
      onLoadEnd={() => onChange(null)}
      onOK={(dataUri) => onChange(extractBase64(dataUri))}
      penColor={inkColor}
      ref={canvasRef}
      webStyle={CANVAS_ONLY_CSS}
    />
  );
}
