import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { describeStockChange } from '../../../../domain/stock/adjustment';
import type { StockEntry } from '../../../../domain/stock/stockLevel';
import { dotted, formatCount } from '../../../../domain/words';
import { useScreens } from '../../../common/hooks/useScreens';
import { Column, IconTile, ListRow, Txt } from '../../../common/ui';
import { useInstantWords } from '../../organisation/hooks/useInstantWords';
import { CHANGE_ICONS } from './stockChangeLooks';

export function StockEntryRow({ entry }: { entry: StockEntry }): ReactElement {
  const { open } = useScreens();
  const when = useInstantWords();
  const { kind, change, level, orderId, orderNumber } = entry;
  return (
    <ListRow
      title={describeStockChange(entry)}
      before={<IconTile icon={CHANGE_ICONS[kind]} mood={orderId ? 'neutral' : 'brand'} size={40} />}
      after={
        <Column gap="none" style={styles.figures}>
          {change !== 0 && (
            <Txt kind="strong" ink={change > 0 ? 'good' : 'text'}>
              {change > 0 ? '+' : '−'}
              {formatCount(Math.abs(change))}
            </Txt>
          )}
          <Txt kind="small">{formatCount(level.stockOnHand)} free</Txt>
        </Column>
      }
      onPress={orderId === null ? undefined : () => open('Order', { orderId })}
    >
      <Txt kind="small" ink="text">
        {dotted(orderNumber && `Order ${orderNumber}`, entry.reason)}
      </Txt>
      <Txt kind="small">{dotted(entry.actorName, when(entry.at))}</Txt>
    </ListRow>
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });
