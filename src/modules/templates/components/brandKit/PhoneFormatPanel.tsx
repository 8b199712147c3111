import { getCountries, getCountryCallingCode } from 'libphonenumber-js';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import type { BrandKit } from '../../../../../domain/templates/brandKit';
import { saveBrandKitCall } from '../../../../../domain/templates/contracts';
import { formatPhone } from '../../../../../domain/templates/phone';
import type { StoredBrandKit } from '../../../../../domain/templates/stored';
import { examplePhone } from '../../../../../domain/templates/trialValues';
import { dotted } from '../../../../../domain/words';
import { useCallForm } from '../../../../common/hooks/useCallForm';
import {
  announce,
  ChoiceField,
  FormDialog,
  IconButton,
  IconTile,
  ListPicker,
  ListRow,
  optionsOf,
  Panel,
} from '../../../../common/ui';

const STYLES = {
  national: 'National',
  international: 'International',
  dots: 'Dots',
  dashes: 'Dashes',
};

// Hermes has no Intl.DisplayNames, so there a country goes by its code.
const regionNames =
  'DisplayNames' in Intl ? new Intl.DisplayNames(undefined, { type: 'region' }) : null;
const countryName = (code: string): string => regionNames?.of(code) ?? code;
const countries = once(() =>
  sortBy(getCountries(), countryName).map(code => ({
    value: code,
    label: countryName(code),
    detail: `+${getCountryCallingCode(code)}`,
  })),
);

function exampleIn(format: BrandKit['phoneFormat']): string {
  return formatPhone(examplePhone(format.country), format) ?? '';
}

function PhoneFormatDialog(props: { kit: StoredBrandKit; onClose: () => void }): ReactElement {
  const form = useCallForm(saveBrandKitCall, props.kit, () => {
    announce('Phone format saved');
    props.onClose();
  });
  const country = form.bind('phoneFormat.country');
  return (
    <FormDialog title="Phone format" form={form} onClose={props.onClose}>
      <ListPicker
        label="Country"
        hint="Numbers from other countries keep their country code."
        options={countries()}
        isChosen={code => code === country.value}
        onChoose={country.onChange}
      />
      <ChoiceField
        label="Style"
        hint={`Prints as ${exampleIn(form.values.phoneFormat)}`}
        options={optionsOf(STYLES)}
        {...form.bind('phoneFormat.style')}
      />
    </FormDialog>
  );
}

export function PhoneFormatPanel({ kit }: { kit: StoredBrandKit }): ReactElement {
  const [editing, setEditing] = useState(false);
  const { phoneFormat } = kit;
  return (
    <Panel title="Phone numbers">
      <ListRow
        title={exampleIn(phoneFormat)}
        subtitle={dotted(countryName(phoneFormat.country), STYLES[phoneFormat.style])}
        before={<IconTile icon={Phone} />}
        after={
          <IconButton label="Edit phone format" icon={Pencil} onPress={() => setEditing(true)} />
        }
      />
      {editing && <PhoneFormatDialog kit={kit} onClose={() => setEditing(false)} />}
    </Panel>
  );
}
