import Crop from 'lucide-react-native/icons/crop';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { elementsOf } from '../../../../domain/templates/artworkSource';
import { formatPhotoValue, parsePhotoValue } from '../../../../domain/templates/photoValue';
import { fieldKeysOf } from '../../../../domain/templates/template';
import type { Bound } from '../../../common/hooks/useFields';
import { Button, Field, IconButton, ProgressBar, Row, type FieldProps } from '../../../common/ui';
import type { ArtworkForm } from '../hooks/useArtworkForm';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { CropDialog } from './CropDialog';

interface Props extends FieldProps, Bound<string> {
  fieldKey: string;
  form: ArtworkForm;
}

export function PhotoField({ fieldKey, form, value, onChange, ...field }: Props): ReactElement {
  const [cropping, setCropping] = useState(false);
  const upload = usePhotoUpload(({ fileId }) =>
    onChange(formatPhotoValue({ fileId, x: 0.5, y: 0.5, zoom: 1 })),
  );
  const uploading = upload.progress !== null;
  const { noteUpload } = form;
  useEffect(() => (uploading ? noteUpload() : undefined), [uploading, noteUpload]);

  const artwork = form.artwork.data;
  const photo = parsePhotoValue(value);
  const pixels = photo && artwork?.inputs.images.get(photo.fileId);
  const frame =
    artwork && elementsOf(artwork.inputs.template).find(at => fieldKeysOf(at).includes(fieldKey));

  return (
    <Field {...field} error={upload.problem ?? field.error}>
      <Row gap="sm" role="group" aria-label={field.label}>
        {pixels && frame && (
          <Button
            label="Crop"
            icon={Crop}
            look="soft"
            small
            grow
            onPress={() => setCropping(true)}
          />
        )}
        <Button
          label={photo ? 'Replace' : 'Choose a photo'}
          icon={ImagePlus}
          look="outline"
          small
          grow
          online
          pending={uploading}
          onPress={upload.pick}
        />
        {value !== '' && (
          <IconButton label="Remove photo" icon={Trash} onPress={() => onChange('')} />
        )}
      </Row>
      {upload.progress !== null && <ProgressBar label="Uploading" share={upload.progress} />}
      {cropping && pixels && frame && (
        <CropDialog
          title={field.label}
          address={artwork.imageAddress(photo.fileId)}
          pixels={pixels}
          frame={frame}
          value={photo}
          error={field.error}
          onChange={cropped => onChange(formatPhotoValue(cropped))}
          onClose={() => setCropping(false)}
        />
      )}
    </Field>
  );
}
