import type { ReactNode } from 'react';

import { BlurView } from '@react-native-community/blur';
import { StyleSheet } from 'react-native';

export function BlurCover(): ReactNode {
  return <BlurView blurAmount={24} blurType="dark" style={StyleSheet.absoluteFill} />;
}
