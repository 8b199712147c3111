import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { BitmapProps } from '../bitmap';

export function NativeBitmap({ uri, label }: BitmapProps): ReactElement {
  return <Image source={{ uri }} aria-label={label} resizeMode="contain" style={styles.filling} />;
}

const styles = StyleSheet.create({ filling: { flex: 1, alignSelf: 'stretch' } });
