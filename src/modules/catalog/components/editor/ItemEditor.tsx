import pick from 'lodash/pick';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import {
  ITEM_DEFAULTS,
  itemFieldsSchema,
  saveItemCall,
} from '../../../../../domain/catalog/contracts';
import type { Item } from '../../../../../domain/catalog/item';
import { editTargetOf } from '../../../../../domain/records';
import { ROLE_NAMES, ROLES } from '../../../../../domain/users/user';
import { useCallForm } from '../../../../common/hooks/useCallForm';
import { useLayout } from '../../../../common/hooks/useLayout';
import {
  announce,
  CheckField,
  Chip,
  Column,
  EvenGrid,
  Field,
  FormDialog,
  Row,
} from '../../../../common/ui';
import { withFirstError } from '../../../../common/utils/withFirstError';
import { TemplatePicker } from '../../../templates/components/TemplatePicker';
import { ItemDescriptionFields } from './ItemDescriptionFields';
import { LABELS } from './itemForm';
import { ItemImagesField } from './ItemImagesField';
import { ItemPricingPanel } from './ItemPricingPanel';
import { ItemSupplyPanel } from './ItemSupplyPanel';

const BLANK = { ...ITEM_DEFAULTS, sku: '', name: '', category: '', unitPrice: NaN };

interface Props {
  item: Item | null;
  onClose: () => void;
}

export function ItemEditor({ item, onClose }: Props): ReactElement {
  const { wide } = useLayout();
  const [uploading, setUploading] = useState(false);
  const fields = pick(item ?? BLANK, itemFieldsSchema.keyof().options);
  const form = useCallForm(
    saveItemCall,
    { ...fields, openingStock: 0, target: editTargetOf(item) },
    (_, { name }) => {
      announce(`${name} was saved`);
      onClose();
    },
  );
  const roles = form.bind('visibleToRoles');
  return (
    <FormDialog
      title={item ? 'Edit item' : 'Add item'}
      // Saving half-way through an upload would lose the image.
      form={{ ...withFirstError(form, LABELS), pending: form.pending || uploading }}
      width={wide ? 1040 : 720}
      onClose={onClose}
    >
      <EvenGrid columns={wide ? 2 : 1} gap="lg">
        <Column>
          <ItemDescriptionFields form={form} />
          <ItemImagesField
            label={LABELS.imageUrls}
            onBusyChange={setUploading}
            {...form.bind('imageUrls')}
          />
          <TemplatePicker {...form.bind('templateId')} />
          <Field label={LABELS.visibleToRoles} error={roles.error}>
            <Row role="group" aria-label={LABELS.visibleToRoles} wrap gap="sm">
              {ROLES.map(role => (
                <Chip
                  key={role}
                  role="checkbox"
                  label={ROLE_NAMES[role]}
                  chosen={roles.value.includes(role)}
                  onPress={() => roles.onChange(xor(roles.value, [role]))}
                />
              ))}
            </Row>
          </Field>
          {item && (
            <CheckField
              label={LABELS.active}
              hint="Untick to archive it. It leaves the catalog, and past orders keep it."
              {...form.bind('active')}
            />
          )}
        </Column>
        <Column>
          <ItemPricingPanel form={form} />
          <ItemSupplyPanel form={form} item={item} />
        </Column>
      </EvenGrid>
    </FormDialog>
  );
}
