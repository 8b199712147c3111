import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Space } from '../../theme';
import { useLayout } from '../hooks/useLayout';

interface Props {
  /** The most that fit in a row with text of the usual size. */
  columns: number;
  /** Leaves no hole in the last row: five are three and two wider ones. */
  balanced?: boolean;
  gap?: Space;
  children: ReactNode;
}

/** Cards of one width, in as many rows as they need. */
export function EvenGrid({ columns, balanced, gap = 'md', children }: Props): ReactElement {
  const count = Children.toArray(children).length;
  const most = Math.round(columns / useLayout().textScale);
  const across = balanced ? Math.ceil(count / Math.ceil(count / most)) : most;
  const cell = {
    width: `${100 / across}%`,
    flexGrow: balanced ? 1 : 0,
    padding: space[gap] / 2,
  } as const;
  return (
    <View style={[styles.grid, { margin: -cell.padding }]}>
      {Children.map(children, child => child && <View style={cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
