import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { countField, type QuantityRule } from '../../../../../domain/campaigns/campaign';
import { quantityField } from '../../../../../domain/fields';
import type { StoreAttribute } from '../../../../../domain/locations/storeAttributes';
import type { Bound } from '../../../../common/hooks/useFields';
import { Column, ListPicker, NumberField, Row } from '../../../../common/ui';

/** Passes on only what its schema allows, so the grid keeps the last good number meanwhile. */
function RuleNumber(props: Bound<number> & { label: string; schema: z.ZodType }): ReactElement {
  const { label, schema, value, onChange } = props;
  const [typed, setTyped] = useState(value);
  return (
    <Column grow>
      <NumberField
        label={label}
        value={typed}
        error={schema.safeParse(typed).error?.issues[0]?.message}
        onChange={number => {
          setTyped(number);
          if (schema.safeParse(number).success) onChange(number);
        }}
      />
    </Column>
  );
}

type Props = Bound<QuantityRule> & { attributes: StoreAttribute[] };

export function QuantityRuleFields({ value, onChange, attributes }: Props): ReactElement {
  const counts = attributes
    .filter(({ id, type, active }) => type === 'number' && (active || id === value.perAttributeId))
    .map(({ id, name }) => ({ value: id, label: name, detail: 'So many for each, plus spares' }));
  const isFixed = value.perAttributeId === null;
  return (
    <>
      <ListPicker<string | null>
        label="Count by"
        options={[{ value: null, label: 'Store', detail: 'The same for every store' }, ...counts]}
        isChosen={id => id === value.perAttributeId}
        onChoose={perAttributeId => onChange({ ...value, perAttributeId })}
      />
      <Row align="flex-start">
        <RuleNumber
          label={isFixed ? 'Per store' : 'For each'}
          schema={quantityField}
          value={value.each}
          onChange={each => onChange({ ...value, each })}
        />
        {!isFixed && (
          <RuleNumber
            label="Spares"
            schema={countField}
            value={value.spares}
            onChange={spares => onChange({ ...value, spares })}
          />
        )}
      </Row>
    </>
  );
}
