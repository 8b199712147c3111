import type { ReactElement } from 'react';
import type { Item } from '../../../../domain/catalog/item';
import {
  adjustmentProblem,
  describeStockChange,
  type AdjustmentKind,
} from '../../../../domain/stock/adjustment';
import { adjustStockCall } from '../../../../domain/stock/contracts';
import { levelAfter, shelfCount, type StockLevel } from '../../../../domain/stock/stockLevel';
import { formatCount } from '../../../../domain/words';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { announce, FormDialog, Notice, NumberField, TextField } from '../../../common/ui';
import { ADJUSTMENT_WORDS } from './stockChangeLooks';

function inWords(level: StockLevel): string {
  const rest =
    level.shortfall > 0
      ? `${formatCount(level.shortfall)} short of what is reserved`
      : `${formatCount(level.stockOnHand)} free to order`;
  return `${formatCount(shelfCount(level))} on the shelf, ${rest}`;
}

interface Props {
  item: Item;
  kind: AdjustmentKind;
  onClose: () => void;
}

export function AdjustStockDialog({ item, kind, onClose }: Props): ReactElement {
  const { action, quantity, hint, example } = ADJUSTMENT_WORDS[kind];
  const form = useCallForm(
    adjustStockCall,
    { itemId: item.id, kind, qty: NaN, reason: '', shelfSeen: shelfCount(item) },
    (_, adjustment) => {
      announce(`${item.name}: ${describeStockChange(adjustment)}`);
      onClose();
    },
  );
  const after = adjustmentProblem(item, form.values)
    ? null
    : levelAfter(item, kind, form.values.qty);
  return (
    <FormDialog
      title={`${action} ${item.name}`}
      form={form}
      submitLabel={kind === 'count' ? 'Save count' : action}
      destructive={kind === 'writeOff'}
      onClose={onClose}
    >
      <NumberField label={quantity} hint={hint} {...form.bind('qty')} />
      <TextField label="Reason" hint={`Such as “${example}”`} {...form.bind('reason')} />
      <Notice
        mood={(after ?? item).shortfall > 0 ? 'caution' : 'info'}
        message={after ? `After this: ${inWords(after)}` : `Now: ${inWords(item)}`}
      />
    </FormDialog>
  );
}
