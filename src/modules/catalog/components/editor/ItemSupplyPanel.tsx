import type { ReactElement } from 'react';
import type { Item } from '../../../../../domain/catalog/item';
import { formatCount } from '../../../../../domain/words';
import { ChoiceField, NumberField, Panel, Row, TextField } from '../../../../common/ui';
import { LABELS, type ItemSectionProps } from './itemForm';

const SUPPLIES = [
  { value: true, label: 'Stocked' },
  { value: false, label: 'Made to order' },
];

function supplyHint(stocked: boolean, item: Item | null): string {
  if (!stocked) return 'It has no stock figure, and never runs out.';
  const alert = 'Administrators are alerted when stock falls to the reorder point.';
  if (!item) return alert;
  return `${formatCount(item.stockOnHand)} free to order; change that under Stock. ${alert}`;
}

export function ItemSupplyPanel({
  form,
  item,
}: ItemSectionProps & { item: Item | null }): ReactElement {
  const { stocked } = form.values;
  const chooseSupply = (chosen: boolean): void => {
    form.bind('stocked').onChange(chosen);
    // A field that is out of sight must not block Save.
    for (const figure of [form.bind('openingStock'), form.bind('reorderPoint')]) {
      if (Number.isNaN(figure.value)) figure.onChange(0);
    }
  };
  return (
    <Panel inset title="Stock" gap="md">
      <ChoiceField
        label={LABELS.stocked}
        hint={supplyHint(stocked, item)}
        options={SUPPLIES}
        value={stocked}
        onChange={chooseSupply}
      />
      {stocked && (
        <Row wrap align="flex-start">
          {!item && (
            <NumberField
              {...form.bind('openingStock')}
              label={LABELS.openingStock}
              value={form.values.openingStock ?? 0}
              hint={form.values.openingStock ? undefined : 'At 0, it cannot be ordered yet.'}
              grow
            />
          )}
          <NumberField label={LABELS.reorderPoint} grow {...form.bind('reorderPoint')} />
          <TextField
            label={LABELS.binLocation}
            aside="Optional"
            grow
            autoCapitalize="characters"
            autoCorrect={false}
            {...form.bind('binLocation')}
          />
        </Row>
      )}
    </Panel>
  );
}
