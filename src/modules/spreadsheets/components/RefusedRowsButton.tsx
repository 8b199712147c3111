import type { ReactElement } from 'react';
import type { RowReport } from '../../../../domain/spreadsheets/imports';
import type { Table } from '../../../../domain/spreadsheets/table';
import { ExportButton } from './ExportButton';

export function RefusedRowsButton({ rows }: { rows: RowReport[] }): ReactElement {
  const table = (): Table => ({
    name: 'Refused rows',
    headings: ['Row', 'Record', 'Reason'],
    rows: rows.map(({ number, label, detail }) => [number, label, detail]),
  });
  return <ExportButton label="Export the reasons" small table={table} />;
}
