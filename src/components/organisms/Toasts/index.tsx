import type { ReactNode } from 'react';

import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/assets/theme';
import { Notice } from '@/components/molecules';
import { useTheme } from '@/context/theme';
import { getErrorCode } from '@/domain/errors';
import { translateError } from '@/i18n/errors';

function announceMessage(message: string, type: 'danger' | 'success', duration: number): void {
  showMessage({ duration, message, type });
  AccessibilityInfo.announceForAccessibility(message);
}

export function announceSuccess(message: string): void {
  announceMessage(message, 'success', 2500);
}

export function announceError(errorCode: string): void {
  announceMessage(translateError(errorCode), 'danger', 6000);
}

/** Announces the code of a caught error. */
export function announceFailure(error: unknown): void {
  announceError(getErrorCode(error));
}

function Toast({ message }: MessageComponentProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.toast,
        { boxShadow: `0 8px 20px -8px ${colors.scrim}`, marginTop: insets.top + 4 },
      ]}
    >
      <Notice message={message.message} tone={message.type === 'danger' ? 'danger' : 'success'} />
    </View>
  );
}

export function Toasts(): ReactNode {
  return <FlashMessage MessageComponent={Toast} position="top" />;
}

const styles = StyleSheet.create({
  // A toast slides over the header, so it would otherwise take a press that is meant for Back.
  toast: { borderRadius: metrics.radius, marginHorizontal: metrics.gutter, pointerEvents: 'none' },
});
