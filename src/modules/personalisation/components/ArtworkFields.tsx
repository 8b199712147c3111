import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { valueOf, type Personalisation } from '../../../../domain/personalisation/values';
import type { TemplateField } from '../../../../domain/templates/field';
import { ChoiceField, ListPicker, TextField } from '../../../common/ui';
import type { ArtworkForm } from '../hooks/useArtworkForm';
import { PhotoField } from './PhotoField';

const MOST_CHIPS = 5;
const LONGEST_CHIP = 30;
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
  const captions = { label, aside: asideOf(field, value, prefilled), error: useFault(form, field) };
  const bound = { ...captions, value, onChange: (changed: string) => form.change(key, changed) };

  if (type === 'image') return <PhotoField {...bound} fieldKey={key} form={form} />;
  if (type === 'choice') {
    const options = (required ? choices : ['', ...choices]).map(choice => ({
      value: choice,
      label: choice || 'None',
    }));
    const fitChips =
      options.length <= MOST_CHIPS && choices.every(({ length }) => length <= LONGEST_CHIP);
    if (fitChips) return <ChoiceField {...bound} options={options} />;
    return (
      <ListPicker
        {...captions}
        options={options}
        isChosen={choice => choice === value}
        onChoose={bound.onChange}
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
