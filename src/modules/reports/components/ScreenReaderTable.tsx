import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

interface Props {
  label: string;
  headings: string[];
  rows: string[][];
}

/** A chart's figures, out of sight. Phones have no table role, so there a row is read as one. */
export function ScreenReaderTable({ label, headings, rows }: Props): ReactElement {
  return (
    <View role="table" aria-label={label} style={styles.unseen}>
      {[headings, ...rows].map((cells, line) => (
        <View key={line} role="row" accessible={Platform.OS !== 'web'} style={styles.row}>
          {cells.map((cell, column) => (
            <Text key={column} role={line === 0 ? 'columnheader' : 'cell'} numberOfLines={1}>
              {cell}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, opacity: 0.02, pointerEvents: 'none' },
  row: { height: 1, overflow: 'hidden' },
});
