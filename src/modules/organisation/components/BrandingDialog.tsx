import { useState, type ReactElement } from 'react';
import { IMAGE_FORMATS_IN_WORDS } from '../../../../domain/files/images';
import { brandColourField, saveBrandingCall } from '../../../../domain/organisation/contracts';
import { useCallForm } from '../../../common/hooks/useCallForm';
import { useLayout } from '../../../common/hooks/useLayout';
import {
  announce,
  Button,
  Column,
  EvenGrid,
  Field,
  FormDialog,
  Row,
  TextField,
} from '../../../common/ui';
import { useMembership } from '../../../stores/membership';
import { AddImageButton } from '../../catalog/components/AddImageButton';
import { LogoNeededNotice } from '../../templates/components/LogoNeededNotice';
import { BrandColourField } from './BrandColourField';
import { BrandPreview } from './BrandPreview';

const PRIMARIES = {
  Pine: '#14594a',
  Navy: '#1b2f5e',
  Blue: '#1660c9',
  Plum: '#5f2a72',
  Red: '#c0202e',
  Brown: '#6a4226',
  Black: '#1c1c1c',
};

const ACCENTS = {
  Orange: '#e8833a',
  Yellow: '#f5c518',
  Lime: '#8cc63f',
  Teal: '#17b3a3',
  Sky: '#4aa8f0',
  Pink: '#ee5a9b',
  Coral: '#f2604f',
};

export function BrandingDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { version, name, logoUrl, primaryColor, accentColor } = useMembership().organisation;
  const { narrow } = useLayout();
  const [uploading, setUploading] = useState(false);
  const form = useCallForm(
    saveBrandingCall,
    { version, name, logoUrl, primaryColor, accentColor },
    () => {
      announce('Branding was saved');
      onClose();
    },
  );
  const logo = form.bind('logoUrl');
  const preview = {
    ...form.values,
    primaryColor: brandColourField.safeParse(form.values.primaryColor).data ?? primaryColor,
    accentColor: brandColourField.safeParse(form.values.accentColor).data ?? accentColor,
  };

  return (
    <FormDialog
      title="Branding"
      width={760}
      form={{ ...form, pending: form.pending || uploading }}
      onClose={onClose}
    >
      <EvenGrid columns={narrow ? 1 : 2} gap="lg">
        <Column>
          <TextField label="Organisation name" {...form.bind('name')} />
          <BrandColourField
            label="Primary colour"
            shown={preview.primaryColor}
            suggestions={PRIMARIES}
            {...form.bind('primaryColor')}
          />
          <BrandColourField
            label="Accent colour"
            shown={preview.accentColor}
            suggestions={ACCENTS}
            {...form.bind('accentColor')}
          />
        </Column>
        <Column>
          <Field
            label="Logo"
            hint={`${IMAGE_FORMATS_IN_WORDS}. Square is best.`}
            error={logo.error}
          >
            <Row gap="sm" align="flex-start">
              <Column grow>
                <AddImageButton use="logo" onAdded={logo.onChange} onBusyChange={setUploading} />
              </Column>
              {logo.value !== null && (
                <Button
                  label="Remove logo"
                  look="outline"
                  small
                  onPress={() => logo.onChange(null)}
                />
              )}
            </Row>
          </Field>
          {logo.value === null && <LogoNeededNotice />}
          <Field label="Preview" hint="Text and tints adjust to stay readable.">
            <BrandPreview brand={preview} />
          </Field>
        </Column>
      </EvenGrid>
    </FormDialog>
  );
}
