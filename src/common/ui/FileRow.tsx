import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactElement } from 'react';
import { useDownload } from '../hooks/useDownload';
import { Button } from './Button';
import { FieldError } from './fields/Field';
import { Column, Row } from './layout';
import { ProgressBar } from './Meter';
import { Txt } from './Txt';

interface Props {
  file: { fileId: string; name: string };
  detail?: string;
  /** Hands the file over without a tap. */
  atOnce?: boolean;
}

/** A stored file, with the button that downloads it. */
export function FileRow({ file, detail, atOnce }: Props): ReactElement {
  const { start, progress, problem } = useDownload(() => file.fileId);
  useEffect(() => {
    if (atOnce) start();
  }, [atOnce, start]);
  return (
    <Column gap="xs">
      <Row>
        <Column gap="none" grow>
          <Txt kind="control" numberOfLines={2}>
            {file.name}
          </Txt>
          {detail ? <Txt kind="small">{detail}</Txt> : null}
        </Column>
        <Button
          label="Download"
          icon={Download}
          look="soft"
          small
          online
          pending={progress !== null}
          onPress={start}
        />
      </Row>
      {progress ? <ProgressBar label="Downloading" share={progress} /> : null}
      <FieldError message={problem} />
    </Column>
  );
}
