import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { LARGEST_TEXT_SCALE, makeStyles, typeScale, type Palette } from '../../theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  /** `small` text is quiet unless told otherwise. */
  ink?: keyof Palette;
  /** Takes the spare room in a row. */
  grow?: boolean;
  centred?: boolean;
}

export function Txt({ kind = 'body', ink, grow, centred, style, ...text }: Props): ReactElement {
  const colour = useInks()[ink ?? (kind === 'small' ? 'quiet' : 'text')];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...text}
      style={[styles[kind], colour, grow && styles.grow, centred && styles.centred, style]}
    />
  );
}

const useInks = makeStyles(theme => mapValues(theme, color => ({ color })));

const styles = StyleSheet.create({
  ...typeScale,
  grow: { flex: 1 },
  centred: { textAlign: 'center' },
});
