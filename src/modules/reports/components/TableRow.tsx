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

const LONG_FIGURE = 13;

/** A sum that is broken between its digits misreads, so it may break beside its currency. */
const breakable = (text: string): string => text.replace(/(?<!\d)\u00a0|\u00a0(?!\d)/g, ' ');

function boxOf<T>({ weight, figures }: TableColumn<T>): ViewStyle {
  return { flex: weight, minWidth: 0, alignItems: figures ? 'flex-end' : 'flex-start' };
}

/** On a phone each cell has its own label instead. */
export function TableHeadings<T>(props: { columns: TableColumn<T>[]; aside?: string }): ReactNode {
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  if (narrow) return null;
  const inLine = props.columns.filter(column => wide || !column.broad);
  return (
    <Row aria-hidden align="flex-end" style={styles.headings}>
      {inLine.map(column => (
        <View key={column.title} style={boxOf(column)}>
          <Txt kind="tiny" ink="quiet" style={column.figures && styles.right}>
            {column.title}
          </Txt>
        </View>
      ))}
      {props.aside !== undefined && (
        <Txt kind="tiny" ink="quiet" style={styles.aside}>
          {props.aside}
        </Txt>
      )}
    </Row>
  );
}

interface CellProps<T> {
  column: TableColumn<T>;
  cell: Cell | null;
  namesRow: boolean;
}

function TableCell<T>({ column, cell, namesRow }: CellProps<T>): ReactNode {
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  if (narrow && !cell) return null;
  const { text, shown, mood, note, warning }: Cell = cell ?? { text: NO_VALUE };
  const isLongFigure = column.figures && !narrow && text.length > LONG_FIGURE;
  const stacked = narrow || (column.broad && !wide);
  const place = namesRow || column.broad ? styles.whole : styles.half;
  const words = [styles.words, column.figures && !narrow && styles.right];
  return (
    <View style={stacked ? place : boxOf(column)}>
      {stacked && !namesRow && <Txt kind="small">{column.title}</Txt>}
      {shown ??
        (mood ? (
          <Pill label={text} mood={mood} />
        ) : (
          <Txt
            kind={namesRow ? 'strong' : isLongFigure ? 'tiny' : 'control'}
            ink={cell ? 'text' : 'quiet'}
            numberOfLines={2}
            style={words}
          >
            {breakable(text)}
          </Txt>
        ))}
      {note ? (
        <Txt kind="small" numberOfLines={2} style={words}>
          {breakable(note)}
        </Txt>
      ) : null}
      {warning ? (
        <Txt kind="label" ink="danger" style={words}>
          {warning}
        </Txt>
      ) : null}
    </View>
  );
}

interface Props<T> {
  row: T;
  columns: TableColumn<T>[];
  onPress: () => void;
  /** A control, which cannot stand inside the row's own button. Null leaves its place empty. */
  aside?: ReactNode;
  /** Runs under the cells. */
  children?: ReactNode;
}

export function TableRow<T>({ row, columns, onPress, aside, children }: Props<T>): ReactElement {
  const styles = useStyles();
  const { wide, narrow } = useLayout();
  const cells = columns.map(column => ({ column, cell: column.cell(row) }));
  const spoken = cells.flatMap(({ column, cell }, index) =>
    cell
      ? `${index > 0 ? `${column.title}: ` : ''}${dotted(cell.text, cell.note, cell.warning)}`
      : [],
  );

  return (
    <View style={[styles.row, !narrow && styles.across]}>
      <Tap
        aria-label={spoken.join(', ')}
        onPress={onPress}
        style={[styles.button, !narrow && styles.filling]}
      >
        <Row wrap={!wide} align={narrow ? 'flex-start' : 'center'} style={styles.cells}>
          {cells.map((each, index) => (
            <TableCell key={each.column.title} {...each} namesRow={index === 0} />
          ))}
        </Row>
        {children}
      </Tap>
      {(narrow ? aside : aside !== undefined) && (
        <View style={narrow ? styles.under : styles.aside}>{aside}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  headings: { paddingTop: space.xs, paddingBottom: space.sm },
  row: { borderTopWidth: 1, borderTopColor: theme.border },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  button: { minHeight: 56, justifyContent: 'center', gap: space.sm, paddingVertical: 10 },
  filling: { flex: 1 },
  aside: { width: 204 },
  under: { paddingVertical: space.ms },
  cells: { rowGap: space.sm },
  whole: { width: '100%' },
  half: { width: '47%', alignItems: 'flex-start' },
  words: { maxWidth: '100%' },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
