import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { Button, Column, FieldError, Meter, Row } from '../../../common/ui';
import { useTheme } from '../../../theme';
import { useImageUpload, type ImageUploadOptions } from '../hooks/useImageUpload';

const LABELS = { logo: 'Choose logo', item: 'Add images' };

export function AddImageButton(props: ImageUploadOptions & { label?: string }): ReactElement {
  const theme = useTheme();
  const { pick, progress, problems } = useImageUpload(props);
  return (
    <Column gap="sm">
      <Row>
        <Button
          label={props.label ?? LABELS[props.use]}
          icon={ImagePlus}
          look="soft"
          small
          online
          disabled={props.most === 0}
          pending={progress !== null}
          onPress={pick}
        />
      </Row>
      {progress !== null && <Meter parts={[{ share: progress, colour: theme.brandText }]} />}
      <FieldError message={problems.join('\n')} />
    </Column>
  );
}
