import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { dotted } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { Pill, Row, Tap, Txt } from '../../../common/ui';
import { makeStyles, space, type Mood } from '../../../theme';
import { NO_VALUE } from '../services/figureWords';

export interface Cell {
  text: string;
  /** Drawn in place of the text. */
  shown?: ReactNode;
  /** Draws the text as a pill. */
  mood?: Mood;
  /** A second, quiet line. */
  note?: string;
  /** A second line that needs attention. */
  warning?: string;
}

/** The first column names the row. */
export interface TableColumn<T> {
  title: string;
  /** Its part of the width, against the other columns'. */
  weight: number;
  figures?: boolean;
  /** Takes a line of its own unless the screen is wide. */
  broad?: boolean;
  cell: (row: T) => Cell | null;
}

function boxOf<T>({ weight, figures }: TableColumn<T>): ViewStyle {
  return { flex: weight, minWidth: 0, alignItems: figures ? 'flex-end' : 'flex-start' };
}

/** On a phone each cell has its own label instead. */
export function TableHeadings<T>({ columns }: { columns: TableColumn<T>[] }): ReactElement | null {
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  if (narrow) return null;
  const inLine = columns.filter(column => wide || !column.broad);
  return (
    <Row aria-hidden align="flex-end" style={styles.headings}>
      {inLine.map(column => (
        <View key={column.title} style={boxOf(column)}>
          <Txt kind="tiny" ink="quiet" style={column.figures && styles.right}>
            {column.title}
          </Txt>
        </View>
      ))}
    </Row>
  );
}

interface Props<T> {
  row: T;
  columns: TableColumn<T>[];
  onPress: () => void;
  /** Runs under the cells. */
  children?: ReactNode;
}

export function TableRow<T>({ row, columns, onPress, children }: Props<T>): ReactElement {
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  const cells = columns.map(column => ({ column, cell: column.cell(row) }));
  const spoken = cells.flatMap(({ column, cell }, index) =>
    cell
      ? `${index > 0 ? `${column.title}: ` : ''}${dotted(cell.text, cell.note, cell.warning)}`
      : [],
  );

  return (
    <Tap aria-label={spoken.join(', ')} onPress={onPress} style={styles.row}>
      <Row wrap={!wide} align={narrow ? 'flex-start' : 'center'} style={styles.cells}>
        {cells.map(({ column, cell }, index) => {
          if (narrow && !cell) return null;
          const { text, shown, mood, note, warning }: Cell = cell ?? { text: NO_VALUE };
          const stacked = narrow || (column.broad && !wide);
          const place = index === 0 || column.broad ? styles.whole : styles.half;
          const words = [styles.words, column.figures && !narrow && styles.right];
          return (
            <View key={column.title} style={stacked ? place : boxOf(column)}>
              {stacked && index > 0 && <Txt kind="small">{column.title}</Txt>}
              {shown ??
                (mood ? (
                  <Pill label={text} mood={mood} />
                ) : (
                  <Txt
                    kind={index === 0 ? 'strong' : 'control'}
                    ink={cell ? 'text' : 'quiet'}
                    numberOfLines={2}
                    style={words}
                  >
                    {text}
                  </Txt>
                ))}
              {note ? (
                <Txt kind="small" numberOfLines={2} style={words}>
                  {note}
                </Txt>
              ) : null}
              {warning ? (
                <Txt kind="label" ink="danger" style={words}>
                  {warning}
                </Txt>
              ) : null}
            </View>
          );
        })}
      </Row>
      {children}
    </Tap>
  );
}

const useStyles = makeStyles(theme => ({
  headings: { paddingTop: space.xs, paddingBottom: space.sm },
  row: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderTopColor: theme.border,
  },
  cells: { rowGap: space.sm },
  whole: { width: '100%' },
  half: { width: '47%', alignItems: 'flex-start' },
  words: { maxWidth: '100%' },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
