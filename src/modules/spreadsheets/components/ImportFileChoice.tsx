import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LIMITS } from '../../../../domain/limits';
import { importRequestSchema, type ImportColumn } from '../../../../domain/spreadsheets/imports';
import type { SheetSource } from '../../../../domain/spreadsheets/sheet';
import type { Table } from '../../../../domain/spreadsheets/table';
import { formatCount } from '../../../../domain/words';
import { useLayout } from '../../../common/hooks/useLayout';
import { useScreens } from '../../../common/hooks/useScreens';
import {
  Column,
  IconTile,
  ListRow,
  Loaded,
  Panel,
  Pill,
  Row,
  Scroller,
  Txt,
} from '../../../common/ui';
import { space } from '../../../theme';
import { loadImportPreview, useImportColumns } from '../hooks/useImports';
import { importParamsOf } from '../services/importParams';
import { ExportButton } from './ExportButton';
import { SpreadsheetPicker } from './SpreadsheetPicker';

function sampleOf(kind: string, columns: ImportColumn[]): Table {
  const shown = columns.filter(({ example }) => example !== undefined);
  return {
    name: `Sample ${kind}`,
    headings: shown.map(({ label }) => label),
    rows: [shown.map(({ example = '', numeric }) => (numeric && Number(example)) || example)],
  };
}

export function ImportFileChoice({ kind }: { kind: string }): ReactElement {
  const { setParams } = useScreens();
  const { wide } = useLayout();
  const columns = useImportColumns(kind);
  const read = async (source: SheetSource): Promise<void> => {
    const request = importRequestSchema.parse({ ...source, kind });
    await loadImportPreview(request);
    setParams(importParamsOf(request));
  };

  return (
    <Scroller contentContainerStyle={[styles.panels, wide && styles.sideBySide]}>
      <Panel gap="md" style={wide && styles.choice}>
        <Row>
          <IconTile icon={FileSpreadsheet} />
          <Column gap="none" grow>
            <Txt kind="heading" role="heading" aria-level={2}>
              Your file
            </Txt>
            <Txt kind="small">CSV or .xlsx, up to {formatCount(LIMITS.importRows)} rows</Txt>
          </Column>
        </Row>
        <Txt ink="quiet">You will see what each row does before anything is saved.</Txt>
        <SpreadsheetPicker read={read} />
        <ExportButton
          label="Sample file"
          disabled={!columns.data}
          table={() => sampleOf(kind, columns.data ?? [])}
        />
      </Panel>
      <Panel title="Columns" grow={wide}>
        <Txt ink="quiet">
          Use these headings in any order, or match your own to them. A column that you leave out
          leaves its field as it is.
        </Txt>
        <Column gap="none">
          <Loaded from={columns} skeleton={{ rows: 5, height: 48 }}>
            {all =>
              all.map(({ key, label, hint, required }) => (
                <ListRow
                  key={key}
                  title={label}
                  subtitle={hint}
                  after={required && <Pill label="Required" mood="brand" />}
                />
              ))
            }
          </Loaded>
        </Column>
      </Panel>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  choice: { width: 360 },
});
