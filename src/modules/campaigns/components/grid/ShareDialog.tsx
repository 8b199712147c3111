import type { ReactElement } from 'react';
import * as z from 'zod';
import {
  sharesOfLine,
  type Estate,
  type Share,
  type Store,
} from '../../../../../domain/campaigns/allocate';
import { countField, type CampaignLine } from '../../../../../domain/campaigns/campaign';
import { describeQuantityRules } from '../../../../../domain/catalog/quantity';
import { locationLabel } from '../../../../../domain/locations/location';
import { formatCount } from '../../../../../domain/words';
import { useFields } from '../../../../common/hooks/useFields';
import { Button, Column, Dialog, NumberField, Row, Txt } from '../../../../common/ui';
import { withOverride } from '../../services/planEdits';

interface Props {
  store: Store;
  line: CampaignLine;
  estate: Estate;
  onChange: (line: CampaignLine) => void;
  onClose: () => void;
}

/** Sets one cell by hand. */
export function ShareDialog({ store, line, estate, onChange, onClose }: Props): ReactElement {
  const item = estate.items.get(line.itemId);
  const shareUnder = (rules: CampaignLine): Share => sharesOfLine(rules, estate)(store);
  const current = shareUnder(line);
  const byRule = shareUnder(withOverride(line, store.id, null));
  const rounded = (qty: number): number => shareUnder(withOverride(line, store.id, qty)).qty;
  const most = item?.maxQtyPerOrder ?? Infinity;
  const qtyField = countField.refine(
    qty => rounded(qty) <= most,
    `A store can have at most ${formatCount(most)}`,
  );
  const form = useFields(z.object({ qty: qtyField }), { qty: current.qty });
  const typed = form.values.qty;
  const set = (qty: number | null): void => {
    onChange(withOverride(line, store.id, qty));
    onClose();
  };

  return (
    <Dialog
      title={item?.name ?? line.itemName}
      width={420}
      onClose={onClose}
      footer={
        <Row>
          {current.byHand && (
            <Button label="Use the rule" look="outline" onPress={() => set(null)} />
          )}
          <Button label="Set quantity" grow onPress={() => form.check(({ qty }) => set(qty))} />
        </Row>
      }
    >
      <Column gap="none">
        <Txt kind="strong">{locationLabel(store)}</Txt>
        <Txt kind="small">{byRule.problem ?? `The rule gives it ${formatCount(byRule.qty)}`}</Txt>
      </Column>
      <NumberField
        label="Quantity for this store"
        aside={item && describeQuantityRules(item)}
        hint={
          rounded(typed) > typed
            ? `This rounds up to ${formatCount(rounded(typed))}.`
            : 'Enter 0 to send it none.'
        }
        {...form.bind('qty')}
      />
    </Dialog>
  );
}
