import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, useTheme, type Palette } from '../../theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  /** `small` text is quiet unless told otherwise. */
  ink?: keyof Palette;
  /** Takes the spare room in a row. */
  grow?: boolean;
  centred?: boolean;
}

export function Txt({ kind = 'body', ink, grow, centred, style, ...text }: Props): ReactElement {
  const color = useTheme()[ink ?? (kind === 'small' ? 'quiet' : 'text')];
  return (
    <Text
      {...text}
      style={[styles[kind], { color }, grow && styles.grow, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
});
