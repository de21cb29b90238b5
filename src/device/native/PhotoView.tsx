import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_TIMING } from '@/assets/theme';

import type { FileViewProps } from '../types';

import { buildDataUri } from '../dataUri';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits offset so that the scaled photo still covers a viewport of viewportLength. */
function clampOffset(offset: number, viewportLength: number, scale: number): number {
  'worklet';
  const maxOffset = (viewportLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** A photo with pinch, pan and double-tap zoom. */
export function PhotoView({ file, onError }: FileViewProps): ReactNode {
  const viewport = useSharedValue({ height: 0, width: 0 });
  const offset = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      offset.set({
        x: clampOffset(offset.get().x + changeX, viewport.get().width, scale.get()),
        y: clampOffset(offset.get().y + changeY, viewport.get().height, scale.get()),
      });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE, MOTION_TIMING));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, viewport.get().width, scale.get()) },
      { translateY: clampOffset(offset.get().y, viewport.get().height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View
          onLayout={({ nativeEvent }) => viewport.set(nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.Image
            alt={file.fileName}
            onError={() => onError()}
            resizeMode="contain"
            source={{ uri: buildDataUri(file) }}
            style={[StyleSheet.absoluteFill, zoomStyle]}
          />
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
