import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Share, Store, StoreRow } from '../../../../../domain/campaigns/allocate';
import { locationLabel } from '../../../../../domain/locations/location';
import { formatAmount } from '../../../../../domain/money/format';
import { formatCount } from '../../../../../domain/words';
import { Tap, Txt } from '../../../../common/ui';
import { corner, makeStyles, SMALLEST_TARGET, space } from '../../../../theme';
import type { GridModel } from '../../services/gridModel';
import type { ColumnWindow } from './measures';

export interface GridActions {
  openStore: (storeId: string) => void;
  openShare: (storeId: string, lineId: string) => void;
}

interface TargetProps {
  label: string;
  onPress: (() => void) | undefined;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Target({ label, onPress, ...view }: TargetProps): ReactElement {
  return onPress ? <Tap aria-label={label} onPress={onPress} {...view} /> : <View {...view} />;
}

interface CellProps {
  store: Store;
  actions: GridActions | undefined;
}

// A rule changes one column, so cells are memoised on values that the others keep.
const StoreCell = memo(function StoreCell({ store, actions }: CellProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="rowheader" style={styles.storeColumn}>
      <Target
        label={locationLabel(store)}
        onPress={actions && (() => actions.openStore(store.id))}
        style={styles.store}
      >
        <Txt kind="control" numberOfLines={1}>
          {store.name}
        </Txt>
        <Txt kind="small" numberOfLines={1}>
          {store.storeCode}
        </Txt>
      </Target>
    </View>
  );
});

type ShareCellProps = CellProps & Share & { lineId: string; itemName: string; width: number };

const ShareCell = memo(function ShareCell(props: ShareCellProps): ReactElement {
  const { store, actions, qty, byHand, problem, lineId, itemName, width } = props;
  const styles = useStyles();
  const ink = problem ? 'danger' : byHand ? 'brandText' : qty === 0 ? 'quiet' : 'text';
  const nothing = problem ? '?' : byHand ? '0' : '–';
  return (
    <View role="cell" style={{ width }}>
      <Target
        label={`${itemName} for ${locationLabel(store)}: ${qty}${byHand ? ', set by hand' : ''}`}
        onPress={actions && (() => actions.openShare(store.id, lineId))}
        style={styles.share}
      >
        <Txt
          kind={byHand || problem ? 'strong' : 'body'}
          ink={ink}
          centred
          style={[
            styles.figure,
            styles.digits,
            byHand && styles.byHand,
            problem !== null && styles.troubled,
          ]}
        >
          {qty > 0 ? formatCount(qty) : nothing}
        </Txt>
      </Target>
    </View>
  );
});

interface Props {
  row: StoreRow;
  grid: GridModel;
  shown: ColumnWindow;
  actions?: GridActions;
}

export function GridRow({ row, grid, shown, actions }: Props): ReactElement {
  const styles = useStyles();
  const { store, shares, problems } = row;
  const cell = (share: Share, place: number): ReactNode => {
    const column = grid.columns[shown.first + place];
    return (
      column && (
        <ShareCell
          key={place}
          {...share}
          store={store}
          actions={actions}
          lineId={column.id}
          itemName={column.name}
          width={shown.width}
        />
      )
    );
  };
  return (
    <View role="row" style={styles.row}>
      <View style={styles.cells}>
        <StoreCell store={store} actions={actions} />
        {shares.slice(shown.first, shown.first + shown.count).map(cell)}
        {shown.valueWidth > 0 && (
          <Txt
            role="cell"
            kind="small"
            numberOfLines={1}
            style={[styles.value, styles.digits, { width: shown.valueWidth }]}
          >
            {formatAmount(grid.values.get(store.id) ?? 0, grid.currency)}
          </Txt>
        )}
      </View>
      {problems.length > 0 && (
        <Txt role="cell" kind="small" ink="danger" style={styles.problems}>
          {problems.join('. ')}
        </Txt>
      )}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  row: { borderBottomWidth: 1, borderBottomColor: theme.border, paddingHorizontal: space.sm },
  cells: { flexDirection: 'row', alignItems: 'center' },
  storeColumn: { flex: 1, minWidth: 0 },
  store: { minHeight: SMALLEST_TARGET + 2, justifyContent: 'center' },
  share: { minHeight: SMALLEST_TARGET, alignItems: 'center', justifyContent: 'center' },
  figure: { minWidth: 44, padding: 6, borderRadius: corner.sm },
  byHand: { backgroundColor: theme.brandTint },
  troubled: { backgroundColor: theme.dangerTint },
  digits: { fontVariant: ['tabular-nums'] },
  value: { textAlign: 'right' },
  problems: { paddingBottom: space.sm },
}));
