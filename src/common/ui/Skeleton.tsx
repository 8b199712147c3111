import times from 'lodash/times';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, makeStyles, useTheme } from '../../theme';
import { Column, Row } from './layout';

export interface SkeletonShape {
  rows: number;
  height: number;
  columns?: number;
}

/** Blocks in the shape of what is loading, under a spinner. */
export function Skeleton({ rows, height, columns = 1 }: SkeletonShape): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <Column gap="ms" style={styles.clipped}>
      {times(rows, row => (
        <Row key={row} gap="md">
          {times(columns, column => (
            <View key={column} style={[styles.block, { height }]} />
          ))}
        </Row>
      ))}
      <ActivityIndicator aria-label="Loading" color={theme.quiet} style={StyleSheet.absoluteFill} />
    </Column>
  );
}

const useStyles = makeStyles(theme => ({
  clipped: { flexShrink: 1, overflow: 'hidden' },
  block: { flex: 1, borderRadius: corner.md, backgroundColor: theme.well, opacity: 0.7 },
}));
