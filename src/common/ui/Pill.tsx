import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, moodColours, useTheme, type Mood } from '../../theme';
import { Txt } from './Txt';

export function Pill({ label, mood = 'neutral' }: { label: string; mood?: Mood }): ReactElement {
  const { ink, tint } = moodColours(useTheme(), mood);
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      <Txt kind="tiny" numberOfLines={1} style={{ color: ink }}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: corner.pill, maxWidth: '100%' },
});
