import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_TIMING } from '@/assets/theme';
import { Icon, Touchable, Typography } from '@/components/atoms';
import { useTheme } from '@/context/theme';

import type { TabDefinition } from './tabs';

type Props = BottomTabBarProps & { tabs: TabDefinition[] };

function ActiveLine({ visible }: { visible: boolean }): ReactNode {
  const { colors } = useTheme();
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(visible ? 1 : 0, MOTION_TIMING) }],
  }));
  return <Animated.View style={[styles.line, { backgroundColor: colors.primary }, scaleStyle]} />;
}

export function BottomBar({ insets, navigation, state, tabs }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      {tabs.map(({ icon, name }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            aria-selected={isSelected}
            key={name}
            onPress={() => navigation.navigate(name)}
            role="tab"
            style={styles.tab}
          >
            <ActiveLine visible={isSelected} />
            <Icon color={color} glyph={icon} size={24} />
            <Typography color={color} maxFontSizeMultiplier={1.2} numberOfLines={1} variant="tab">
              {t(`common.tabs.${name}`)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  line: { borderRadius: 2, height: 3, marginBottom: 6, width: 52 },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2, minWidth: 56, paddingHorizontal: 4 },
});
