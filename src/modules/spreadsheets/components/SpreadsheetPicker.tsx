import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import type { SheetSource } from '../../../../domain/spreadsheets/sheet';
import { Button, Column, Notice, ProgressBar, Row, Txt, type ButtonLook } from '../../../common/ui';
import { useSheetUpload } from '../hooks/useSheetUpload';

interface Props {
  /** Makes the call that ends in `readSheet`. It runs again after each question is answered. */
  read: (source: SheetSource) => Promise<unknown>;
  label?: string;
  look?: ButtonLook;
}

/** Picks and uploads a spreadsheet, and shows its progress, its refusal or a question about it. */
export function SpreadsheetPicker({ read, label = 'Choose a file', look }: Props): ReactElement {
  const { pick, fileName, share, refusal, question, answer } = useSheetUpload(read);
  const busy = share !== undefined;
  return (
    <Column gap="ms">
      <Button label={label} icon={Upload} look={look} online pending={busy} onPress={pick} />
      {busy && (
        <Column gap="xs">
          <ProgressBar label="Upload" share={share} />
          <Txt kind="small" numberOfLines={1}>
            {share < 1 ? 'Uploading' : 'Reading'} {fileName}
          </Txt>
        </Column>
      )}
      <Notice mood={question ? 'caution' : 'danger'} message={refusal?.message} />
      {question && (
        <Row wrap gap="sm">
          {question.choices.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              look="outline"
              small
              online
              onPress={() => answer(value)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
