import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { acceptPhotoCall } from '../../../../domain/personalisation/contracts';
import { callServer } from '../../../common/api/callServer';
import { useCheckedUpload } from '../../../common/hooks/useCheckedUpload';
import type { Bound } from '../../../common/hooks/useFields';
import { Button, Field, ProgressBar } from '../../../common/ui';
import { PrivatePhoto } from './PrivatePhoto';

/** A photo for head office to look at. Its value is the id of the screen-sized copy, or empty. */
export function EvidenceField({
  value,
  onChange,
  error,
  aside,
}: Bound<string> & { aside?: string }): ReactElement {
  const { pick, progress, problem } = useCheckedUpload(
    'photo',
    fileId => callServer(acceptPhotoCall, { fileId }),
    photo => onChange(photo.previewFileId),
  );
  return (
    <Field label="Photo" aside={aside} error={problem ?? error}>
      {value !== '' && <PrivatePhoto photoId={value} label="Your photo" />}
      {progress !== null && <ProgressBar label="Uploading the photo" share={progress} />}
      <Button
        label={value ? 'Change photo' : 'Add photo'}
        icon={Camera}
        look="outline"
        online
        pending={progress !== null}
        onPress={pick}
      />
    </Field>
  );
}
