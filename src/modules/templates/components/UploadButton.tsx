import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Button, Column, ProgressBar } from '../../../common/ui';
import type { CheckedUpload } from '../../../common/hooks/useCheckedUpload';

export function UploadButton(props: { label: string; upload: CheckedUpload }): ReactElement {
  const { pick, progress } = props.upload;
  return (
    <Column gap="sm">
      <Button
        label={props.label}
        icon={Upload}
        look="soft"
        small
        online
        pending={progress !== null}
        onPress={pick}
      />
      {progress !== null && <ProgressBar label="Uploading" share={progress} />}
    </Column>
  );
}
