import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { valueOf, type Personalisation } from '../../../../domain/personalisation/values';
import type { TemplateField } from '../../../../domain/templates/field';
import { ChoiceField, TextField } from '../../../common/ui';
import { OptionPicker } from '../../organisation/components/OptionPicker';
import type { ArtworkForm } from '../hooks/useArtworkForm';
import { PhotoField } from './PhotoField';

const MOST_CHIPS = 5;
const LONGEST_SINGLE_LINE = 80;

function useFault(
  { store, artwork }: ArtworkForm,
  { key, type }: TemplateField,
): string | undefined {
  return useStore(store, ({ values, tried, focusedKey }) => {
    // Every phone number is wrong until its last digit.
    const unfinished = valueOf(values, key) === '' || (type === 'phone' && focusedKey === key);
    if (unfinished && !tried) return undefined;
    return artwork.data?.layOut(values).problems.find(({ fieldKey }) => fieldKey === key)?.message;
  });
}

function asideOf(field: TemplateField, value: string, prefilled: string): string | undefined {
  if (value === '') return field.required ? undefined : 'Optional';
  if (value === prefilled) {
    return field.prefill?.from === 'user' ? 'From your profile' : 'From your location';
  }
  const length = [...value.normalize().trim()].length;
  return field.type === 'text' ? `${length} / ${field.maxLength}` : undefined;
}

interface FieldProps {
  form: ArtworkForm;
  field: TemplateField;
  prefilled: string;
}

function ArtworkField({ form, field, prefilled }: FieldProps): ReactElement {
  const { key, label, type, required, choices, maxLength } = field;
  const value = useStore(form.store, ({ values }) => valueOf(values, key));
  const bound = {
    label,
    value,
    aside: asideOf(field, value, prefilled),
    error: useFault(form, field),
    onChange: (changed: string) => form.change(key, changed),
  };

  if (type === 'image') return <PhotoField {...bound} fieldKey={key} artwork={form.artwork.data} />;
  if (type === 'choice') {
    const offered = required ? choices : ['', ...choices];
    const nameOf = (choice: string): string => choice || (required ? 'Choose' : 'None');
    return offered.length > MOST_CHIPS ? (
      <OptionPicker {...bound} values={() => offered} nameOf={nameOf} />
    ) : (
      <ChoiceField
        {...bound}
        options={offered.map(each => ({ value: each, label: nameOf(each) }))}
      />
    );
  }
  const isAddress = /e-?mail|website|\b(link|url)\b/i.test(label);
  return (
    <TextField
      {...bound}
      inputMode={type === 'phone' ? 'tel' : 'text'}
      autoCapitalize={isAddress ? 'none' : 'sentences'}
      autoCorrect={false}
      multiline={type === 'text' && (maxLength > LONGEST_SINGLE_LINE || prefilled.includes('\n'))}
      onFocusChange={focused =>
        form.store.setState(({ focusedKey }) =>
          focused || focusedKey === key ? { focusedKey: focused ? key : null } : {},
        )
      }
    />
  );
}

interface Props {
  form: ArtworkForm;
  fields: TemplateField[];
  prefilled: Personalisation;
}

export function ArtworkFields({ form, fields, prefilled }: Props): ReactElement[] {
  return fields.map(field => (
    <ArtworkField
      key={field.key}
      form={form}
      field={field}
      prefilled={valueOf(prefilled, field.key)}
    />
  ));
}
