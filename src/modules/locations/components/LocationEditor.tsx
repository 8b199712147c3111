import pick from 'lodash/pick';
import type { ReactElement } from 'react';
import {
  LOCATION_DEFAULTS,
  locationFieldsSchema,
  saveLocationCall,
} from '../../../../domain/locations/contracts';
import type { Location } from '../../../../domain/locations/location';
import { editTargetOf } from '../../../../domain/records';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  CheckField,
  FormDialog,
  Loaded,
  Panel,
  Row,
  TextField,
} from '../../../common/ui';
import { withFirstError } from '../../../common/utils/withFirstError';
import { DepartmentPicker } from '../../departments/components/DepartmentPicker';
import { useStoreAttributes } from '../hooks/useLocations';
import { AttributeValueField } from './AttributeValueField';
import { LinesField } from './LinesField';

const LABELS = {
  name: 'Name',
  storeCode: 'Store code',
  addressLines: 'Address',
  departmentId: 'Department',
  attributes: 'Store profile',
  active: 'Active',
};

const BLANK = { ...LOCATION_DEFAULTS, name: '', storeCode: '', addressLines: [''] };

interface Props {
  location: Location | null;
  onClose: () => void;
}

export function LocationEditor({ location, onClose }: Props): ReactElement {
  const fields = pick(location ?? BLANK, locationFieldsSchema.keyof().options);
  const form = useCallForm(
    saveLocationCall,
    { ...fields, target: editTargetOf(location) },
    (_, { name }) => {
      announce(`${name} was saved`);
      onClose();
    },
  );
  return (
    <FormDialog
      title={location ? 'Edit location' : 'Add location'}
      form={withFirstError(form, LABELS)}
      width={600}
      onClose={onClose}
    >
      <Row wrap align="flex-start">
        <TextField label={LABELS.name} grow {...form.bind('name')} />
        <TextField
          label={LABELS.storeCode}
          grow
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.bind('storeCode')}
        />
      </Row>
      <LinesField
        label={LABELS.addressLines}
        hint="Line by line, as it goes on a parcel."
        {...form.bind('addressLines')}
      />
      <DepartmentPicker
        label={LABELS.departmentId}
        noneLabel="No department"
        hint="Everyone in the department can ship here."
        {...form.bind('departmentId')}
      />
      <Loaded from={useStoreAttributes()} skeleton={{ rows: 1, height: 72 }}>
        {attributes =>
          attributes.some(attribute => attribute.active) && (
            <Panel inset title={LABELS.attributes} gap="md">
              {attributes
                .filter(attribute => attribute.active)
                .map(attribute => (
                  <AttributeValueField
                    key={attribute.id}
                    attribute={attribute}
                    {...form.bind(`attributes.${attribute.id}`)}
                  />
                ))}
            </Panel>
          )
        }
      </Loaded>
      {location && (
        <CheckField
          label={LABELS.active}
          hint="Untick to archive it. Orders already placed still ship here."
          {...form.bind('active')}
        />
      )}
    </FormDialog>
  );
}
