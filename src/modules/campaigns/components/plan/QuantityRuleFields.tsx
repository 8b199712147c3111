import { memo, useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { countField, type QuantityRule } from '../../../../../domain/campaigns/campaign';
import { quantityField } from '../../../../../domain/fields';
import type { StoreAttribute } from '../../../../../domain/locations/storeAttributes';
import type { Bound } from '../../../../common/hooks/useFields';
import { Column, ListPicker, NumberField, Row } from '../../../../common/ui';
import { useSteadyCallback } from '../../hooks/useSteadyCallback';

type NumberProps = Bound<number> & { label: string; schema: z.ZodType };

/** Passes on only what its schema allows, so the grid keeps the last good number meanwhile. */
const RuleNumber = memo(function RuleNumber(props: NumberProps): ReactElement {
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
});

type Props<Value> = Bound<Value> & { attributes: StoreAttribute[] };

const CountBy = memo(function CountBy(props: Props<string | null>): ReactElement {
  const { value, onChange, attributes } = props;
  const counts = attributes
    .filter(({ id, type, active }) => type === 'number' && (active || id === value))
    .map(({ id, name }) => ({ value: id, label: name, detail: 'So many for each, plus spares' }));
  return (
    <ListPicker<string | null>
      label="Count by"
      options={[{ value: null, label: 'Store', detail: 'The same for every store' }, ...counts]}
      isChosen={id => id === value}
      onChoose={onChange}
    />
  );
});

export function QuantityRuleFields({
  value,
  onChange,
  attributes,
}: Props<QuantityRule>): ReactElement {
  const setCountBy = useSteadyCallback((id: string | null) =>
    onChange({ ...value, perAttributeId: id }),
  );
  const setEach = useSteadyCallback((each: number) => onChange({ ...value, each }));
  const setSpares = useSteadyCallback((spares: number) => onChange({ ...value, spares }));
  const isFixed = value.perAttributeId === null;
  return (
    <>
      <CountBy attributes={attributes} value={value.perAttributeId} onChange={setCountBy} />
      <Row align="flex-start">
        <RuleNumber
          label={isFixed ? 'Per store' : 'For each'}
          schema={quantityField}
          value={value.each}
          onChange={setEach}
        />
        {!isFixed && (
          <RuleNumber
            label="Spares"
            schema={countField}
            value={value.spares}
            onChange={setSpares}
          />
        )}
      </Row>
    </>
  );
}
