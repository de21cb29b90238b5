import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/context/theme';
import { getInitials } from '@/domain/text';

import { Typography } from '../Typography';

type Props = { large?: boolean; name: string };

export const Avatar = memo(function Avatar({ large, name }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.circle, large && styles.large, { backgroundColor: colors.primarySoft }]}
    >
      <Typography allowFontScaling={false} color="primary" variant={large ? 'title' : 'strong'}>
        {getInitials(name)}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: 44,
    height: 44,
    justifyContent: 'center',
    width: 44,
  },
  large: { height: 88, width: 88 },
});
