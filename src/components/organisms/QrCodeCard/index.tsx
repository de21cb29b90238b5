import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import { metrics, textVariants } from '@/assets/theme';
import { Button, Card } from '@/components/atoms';
import { useDevice } from '@/context/device';
import { useTheme } from '@/context/theme';

import { announceError } from '../Toasts';

type Props = {
  /** Shown between the code and the share button. */
  children: ReactNode;
  fileName: string;
  /** Printed below the code in the shared image. */
  imageCaption: string;
  label: string;
  shareLabel: string;
  value: string;
};

const QR_SIZE = 240;
const QUIET_ZONE = 34;
const IMAGE_HEIGHT = QR_SIZE + 28;
const CAPTION_FONT_SIZE = 13;
/** A caption with more characters is scaled down to fit. */
const CAPTION_CAPACITY = 22;

/** A QR code, dark on white in both themes, that can be shared as a PNG. */
export function QrCodeCard({
  children,
  fileName,
  imageCaption,
  label,
  shareLabel,
  value,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { shareFile } = useDevice();
  const imageRef = useRef<Svg>(null);

  function shareImage(base64: string): void {
    shareFile({ base64, contentType: 'image/png', fileName }).catch(() => announceError('unknown'));
  }

  return (
    <Card>
      <View accessible aria-label={label} role="img" style={styles.viewport}>
        <Svg height={IMAGE_HEIGHT} ref={imageRef} style={styles.image} width={QR_SIZE}>
          <Rect fill={colors.paper} height={IMAGE_HEIGHT} width={QR_SIZE} />
          <SvgText
            fill={colors.ink}
            fontFamily={textVariants.strong.fontFamily}
            fontSize={CAPTION_FONT_SIZE * Math.min(1, CAPTION_CAPACITY / imageCaption.length)}
            textAnchor="middle"
            transform={`translate(${QR_SIZE / 2} ${QR_SIZE + CAPTION_FONT_SIZE})`}
          >
            {imageCaption}
          </SvgText>
          <QRCode
            backgroundColor={colors.paper}
            color={colors.ink}
            quietZone={QUIET_ZONE}
            size={QR_SIZE}
            value={value}
          />
        </Svg>
      </View>
      {children}
      <Button
        icon={Share}
        label={shareLabel}
        onPress={() => imageRef.current?.toDataURL(shareImage)}
        variant="soft"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { flexShrink: 0 },
  // Crops the caption, which would not follow the text size on screen.
  viewport: {
    alignSelf: 'center',
    borderRadius: metrics.radius,
    height: QR_SIZE,
    overflow: 'hidden',
    width: QR_SIZE,
  },
});
