import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import type { TemplateField } from '../../../../../domain/templates/field';
import type { Bound } from '../../../../common/hooks/useFields';
import { ListPicker, type Option } from '../../../../common/ui';
import { useStoreAttributes } from '../../../locations/hooks/useLocations';

type Prefill = TemplateField['prefill'];

const SOURCES: Option<Prefill>[] = [
  { label: 'Nothing', value: null },
  { label: "Orderer's name", value: { from: 'user', property: 'displayName' } },
  { label: "Orderer's email", value: { from: 'user', property: 'email' } },
  { label: "Location's name", value: { from: 'location', property: 'name' } },
  { label: "Location's store code", value: { from: 'location', property: 'storeCode' } },
  { label: "Location's address", value: { from: 'location', property: 'addressLines' } },
];

export function PrefillPicker({
  value = null,
  onChange,
}: Bound<Prefill | undefined>): ReactElement {
  const chosenId = value?.from === 'locationAttribute' ? value.attributeId : null;
  const attributes = (useStoreAttributes().data ?? [])
    .filter(({ id, active }) => active || id === chosenId)
    .map(({ id, name }) => ({
      label: name,
      detail: 'Store attribute',
      value: { from: 'locationAttribute' as const, attributeId: id },
    }));
  return (
    <ListPicker
      label="Prefill with"
      grow
      options={[...SOURCES, ...attributes]}
      isChosen={source => isEqual(source, value)}
      onChoose={onChange}
    />
  );
}
