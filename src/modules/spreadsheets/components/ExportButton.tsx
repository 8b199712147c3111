import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { SHEET_FORMATS } from '../../../../domain/spreadsheets/table';
import { Button, Dialog, Notice, OfflineNotice, Txt } from '../../../common/ui';
import { useExport, type ExportSource } from '../hooks/useExport';

const FORMAT_BUTTONS = {
  xlsx: { label: 'Excel workbook (.xlsx)', icon: FileSpreadsheet, look: 'solid' },
  csv: { label: 'CSV file (.csv)', icon: FileText, look: 'outline' },
} as const;

type Props = ExportSource & { label?: string; small?: boolean; disabled?: boolean };

/** Asks for a format, then shares the file, or downloads it in a browser. */
export function ExportButton(props: Props): ReactElement {
  const { label = 'Export', small, disabled } = props;
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, variables, error, reset } = useExport(props, () => setAsking(false));
  const close = (): void => {
    if (error) reset();
    setAsking(false);
  };
  return (
    <>
      <Button
        label={label}
        icon={Download}
        look="outline"
        online
        small={small}
        disabled={disabled}
        pending={isPending && !asking}
        onPress={() => setAsking(true)}
      />
      {(asking || error) && (
        <Dialog title={label} width={420} onClose={close}>
          <Txt ink="quiet">
            Choose a workbook to open in a spreadsheet, or CSV to load into another system.
          </Txt>
          {SHEET_FORMATS.map(format => (
            <Button
              key={format}
              {...FORMAT_BUTTONS[format]}
              online
              disabled={isPending}
              pending={isPending && variables === format}
              onPress={() => mutate(format)}
            />
          ))}
          <OfflineNotice />
          <Notice mood="danger" message={error?.message} />
        </Dialog>
      )}
    </>
  );
}
