import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatAmount } from '../../../../../domain/money/format';
import { countOf, formatCount } from '../../../../../domain/words';
import { Txt } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, space } from '../../../../theme';
import type { GridColumn, GridModel } from '../../services/gridModel';
import type { ColumnWindow } from './measures';

interface Props {
  grid: GridModel;
  shown: ColumnWindow;
}

const columnsIn = ({ grid, shown }: Props): GridColumn[] =>
  grid.columns.slice(shown.first, shown.first + shown.count);

export function GridHeadings(props: Props): ReactElement {
  const styles = useStyles();
  const { width, valueWidth } = props.shown;
  const heading = { role: 'columnheader', kind: 'tiny', ink: 'quiet' } as const;
  return (
    <View role="row" style={styles.edge}>
      <Txt {...heading} grow>
        Store
      </Txt>
      {columnsIn(props).map(({ id, name }) => (
        <Txt key={id} {...heading} centred numberOfLines={3} style={[styles.name, { width }]}>
          {name}
        </Txt>
      ))}
      {valueWidth > 0 && (
        <Txt {...heading} style={[styles.value, { width: valueWidth }]}>
          Share
        </Txt>
      )}
    </View>
  );
}

export function GridTotals(props: Props): ReactElement {
  const styles = useStyles();
  const { grid, shown } = props;
  return (
    <View role="row" aria-label="Totals" style={styles.edge}>
      <Txt role="rowheader" kind="label" grow>
        {countOf(grid.values.size, 'store')}
      </Txt>
      {columnsIn(props).map(({ id, total, short }) => (
        <View key={id} role="cell" style={{ width: shown.width }}>
          <Txt kind="label" ink={short > 0 ? 'danger' : 'text'} centred>
            {formatCount(total)}
          </Txt>
          {short > 0 && (
            <Txt kind="tiny" ink="danger" centred>
              {formatCount(short)} short
            </Txt>
          )}
        </View>
      ))}
      {shown.valueWidth > 0 && (
        <Txt role="cell" kind="label" style={[styles.value, { width: shown.valueWidth }]}>
          {formatAmount(grid.total, grid.currency)}
        </Txt>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  edge: {
    minHeight: SMALLEST_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.sm,
    backgroundColor: theme.page,
  },
  name: { paddingHorizontal: 2 },
  value: { textAlign: 'right' },
}));
