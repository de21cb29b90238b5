import type { ReactNode } from 'react';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { metrics } from '@/assets/theme';
import { Column, Decoration, Icon, Touchable, Typography } from '@/components/atoms';

type Props = {
  leading?: ReactNode;
  onPress?: () => void;
  subtitle?: string;
  title: string;
  /** A pressable row shows a chevron unless this is set; pass null for nothing. */
  trailing?: ReactNode;
};

export function ListRow({ leading, onPress, subtitle, title, trailing }: Props): ReactNode {
  const content = (
    <>
      <Decoration>{leading}</Decoration>
      <Column gap={2} grow>
        <Typography variant="strong">{title}</Typography>
        {subtitle ? (
          <Typography color="muted" variant="caption">
            {subtitle}
          </Typography>
        ) : null}
      </Column>
      {onPress && trailing === undefined ? <Icon glyph={ChevronRight} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: metrics.gap,
    minHeight: metrics.buttonHeight,
    paddingVertical: 13,
  },
});
