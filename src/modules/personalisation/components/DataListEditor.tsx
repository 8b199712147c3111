import { useState, type ReactElement } from 'react';
import {
  exportDataListCall,
  outlineListCall,
  saveDataListCall,
  type DataOutline,
} from '../../../../domain/personalisation/contracts';
import type { DataList } from '../../../../domain/personalisation/dataList';
import { editTargetOf } from '../../../../domain/records';
import { matchColumns } from '../../../../domain/spreadsheets/matchColumns';
import type { SheetSource } from '../../../../domain/spreadsheets/sheet';
import { countOf, dotted } from '../../../../domain/words';
import { callServer } from '../../../common/api/callServer';
import { useCallForm } from '../../../common/hooks/useCallForm';
import {
  announce,
  CheckField,
  Column,
  Field,
  FormDialog,
  ListPicker,
  Panel,
  Row,
  TextField,
  Txt,
} from '../../../common/ui';
import { ExportButton } from '../../spreadsheets/components/ExportButton';
import { SpreadsheetPicker } from '../../spreadsheets/components/SpreadsheetPicker';

interface Props {
  list: DataList | null;
  onClose: () => void;
}

export function DataListEditor({ list, onClose }: Props): ReactElement {
  const { name = '', storeCodeColumn = null, active = true } = list ?? {};
  const initial = { target: editTargetOf(list), name, sheet: null, storeCodeColumn, active };
  const form = useCallForm(saveDataListCall, initial, (_, saved) => {
    announce(`${saved.name} was saved`);
    onClose();
  });
  const [outline, setOutline] = useState<DataOutline | null>(
    list && { ...list, name: list.fileName },
  );
  const headings = outline?.columns.map(column => column.heading) ?? [];
  const [sheet, scope] = [form.bind('sheet'), form.bind('storeCodeColumn')];

  async function read(source: SheetSource): Promise<void> {
    const fresh = await callServer(outlineListCall, { sheet: source });
    const label = headings[scope.value ?? -1] ?? 'Store code';
    const freshHeadings = fresh.columns.map(column => column.heading);
    const column = matchColumns(freshHeadings, [{ key: 'storeCode', label }]).indexOf('storeCode');
    // A list that was limited by store and has lost that column must be told anew, at -1.
    if (scope.value !== null || (!outline && column >= 0)) scope.onChange(column);
    sheet.onChange(source);
    setOutline(fresh);
  }

  const scopes = [
    { value: null, label: 'Everyone' },
    ...headings.map((heading, value) => ({ value, label: `The store in “${heading}”` })),
  ];

  return (
    <FormDialog title={list ? 'Edit list' : 'Add list'} form={form} onClose={onClose}>
      <TextField label="Name" {...form.bind('name')} />
      <Field
        label="Rows"
        error={sheet.error}
        hint={
          list
            ? 'Lines already in a cart or an order keep their rows.'
            : 'An Excel or CSV file, with a heading on each column.'
        }
      >
        <Column gap="sm">
          {outline && (
            <Panel inset>
              <Row>
                <Column gap="none" grow>
                  <Txt kind="strong">{dotted(outline.name, countOf(outline.rowCount, 'row'))}</Txt>
                  <Txt kind="small" numberOfLines={3}>
                    {headings.join(', ')}
                  </Txt>
                </Column>
                {list && !sheet.value && (
                  <ExportButton
                    small
                    makeFile={format => callServer(exportDataListCall, { listId: list.id, format })}
                  />
                )}
              </Row>
            </Panel>
          )}
          <SpreadsheetPicker
            label={outline ? 'Replace the rows' : 'Choose a spreadsheet'}
            look={outline ? 'outline' : 'soft'}
            read={read}
          />
        </Column>
      </Field>
      {outline && (
        <ListPicker
          label="Who may order a row"
          hint="With a column of store codes, staff get only their own and their department’s stores."
          error={scope.error}
          options={scopes}
          isChosen={column => column === scope.value}
          onChoose={scope.onChange}
        />
      )}
      {list && (
        <CheckField
          label="Active"
          hint="Untick to archive it. Nobody can then order from it."
          {...form.bind('active')}
        />
      )}
    </FormDialog>
  );
}
