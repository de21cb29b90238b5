import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { metrics } from '@/assets/theme';
import { Card, Column, Row } from '@/components/atoms';
import { useTheme } from '@/context/theme';

type Props = {
  /** One skeleton card per height, in points, to match the content that is loading. */
  heights?: number[];
};

const DEFAULT_HEIGHTS = [76, 76, 76];
const ROW_HEIGHT = 70;

export function LoadingCards({ heights = DEFAULT_HEIGHTS }: Props): ReactNode {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View
      accessible
      aria-label={t('common.loading')}
      role="progressbar"
      style={[styles.cards, pulseStyle]}
    >
      {heights.map((height, index) => (
        <Card key={index} style={[styles.card, { minHeight: height }]}>
          {Array.from({ length: Math.max(1, Math.floor(height / ROW_HEIGHT)) }, (_, rowIndex) => (
            <Row key={rowIndex}>
              <View style={[styles.tile, fill]} />
              <Column gap={10} grow>
                <View style={[styles.titleLine, fill]} />
                <View style={[styles.captionLine, fill]} />
              </Column>
            </Row>
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  captionLine: { borderRadius: 5, height: 10, width: '40%' },
  card: { justifyContent: 'space-around' },
  cards: { gap: metrics.gap },
  tile: { borderRadius: 12, height: 44, width: 44 },
  titleLine: { borderRadius: 7, height: 14, width: '65%' },
});
