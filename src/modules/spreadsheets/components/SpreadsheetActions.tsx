import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { exportRecordsCall } from '../../../../domain/spreadsheets/contracts';
import { callServer } from '../../../common/api/callServer';
import { useScreens } from '../../../common/hooks/useScreens';
import { Button, Row } from '../../../common/ui';
import { ExportButton } from './ExportButton';

interface Props {
  /** The name of an import kind on the server: `locations`. */
  kind: string;
  exportable?: boolean;
  small?: boolean;
}

export function SpreadsheetActions({ kind, exportable = true, small }: Props): ReactElement {
  const { open } = useScreens();
  return (
    <Row gap="sm">
      <Button
        label="Import"
        icon={Upload}
        look="outline"
        small={small}
        online
        onPress={() => open('Import', { kind })}
      />
      {exportable && (
        <ExportButton
          small={small}
          makeFile={format => callServer(exportRecordsCall, { kind, format })}
        />
      )}
    </Row>
  );
}
