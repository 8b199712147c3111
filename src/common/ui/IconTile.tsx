import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { moodColours, useTheme, type Mood } from '../../theme';

export type IconType = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;

interface Props {
  icon: IconType;
  mood?: Mood;
  size?: number;
}

export function IconTile({ icon: Icon, mood = 'brand', size = 44 }: Props): ReactElement {
  const { ink, tint } = moodColours(useTheme(), mood);
  const square = { width: size, height: size, borderRadius: size * 0.28, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, square]}>
      <Icon size={size * 0.46} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
