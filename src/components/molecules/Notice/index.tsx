import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { metrics, type Tone } from '@/assets/theme';
import { Column, Icon, Row, Touchable, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';

type Props = {
  action?: { label: string; onPress: () => void };
  icon?: LucideIcon;
  message: string;
  tone?: Tone;
};

const TONE_ICONS = {
  danger: CircleAlert,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
};

export function Notice({ action, icon, message, tone = 'primary' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon color={tone} glyph={icon ?? TONE_ICONS[tone]} />
      <Column gap={0} grow>
        <Typography color={tone} variant="caption">
          {message}
        </Typography>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Typography color={tone} style={styles.actionLabel} variant="captionStrong">
              {action.label}
            </Typography>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {
    justifyContent: 'center',
    marginBottom: -12,
    marginTop: -6,
    minHeight: metrics.touchTarget,
    paddingVertical: 12,
  },
  actionLabel: { textDecorationLine: 'underline' },
  notice: {
    borderRadius: metrics.radius,
    paddingHorizontal: metrics.cardPadding,
    paddingVertical: 12,
  },
});
