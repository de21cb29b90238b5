import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics } from '@/assets/theme';
import { IconButton, Reveal, Row, Typography } from '@/components/atoms';
import { useBackButton } from '@/context/device';
import { useOverlays } from '@/context/overlay';
import { useTheme } from '@/context/theme';

type Props = { children: ReactNode; onClose: () => void; title: string };

function SheetSurface({ children, onClose, title }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  return (
    <View
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      role="dialog"
      style={styles.fill}
    >
      <Reveal offsetY={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <Pressable accessible={false} onPress={onClose} style={styles.fill} tabIndex={-1} />
      </Reveal>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.anchor, { marginTop: insets.top + 12 }]}
      >
        <Reveal
          offsetY={48}
          style={[
            styles.panel,
            { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.border}` },
          ]}
        >
          <Row spread style={styles.header}>
            <Typography role="heading" variant="heading">
              {title}
            </Typography>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + metrics.gap }]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </Reveal>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * A bottom sheet, open while mounted. It renders in the nearest OverlayHost, so its children do not
 * see contexts that the calling screen provides, such as its route or a FormProvider.
 */
export function Sheet(props: Props): ReactNode {
  const id = useId();
  const { removeOverlay, setOverlay } = useOverlays();

  useLayoutEffect(() => setOverlay(id, <SheetSurface {...props} />), [id, props, setOverlay]);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  return null;
}

const styles = StyleSheet.create({
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  content: { gap: metrics.gap, paddingHorizontal: metrics.gutter, paddingTop: 4 },
  fill: { flex: 1 },
  header: { paddingBottom: 4, paddingLeft: metrics.gutter, paddingRight: 10, paddingTop: 12 },
  panel: { borderTopLeftRadius: 24, borderTopRightRadius: 24, flexShrink: 1 },
});
