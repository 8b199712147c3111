import type { ReactElement } from 'react';
import {
  missingTargets,
  rematch,
  type ColumnMatch,
  type ColumnTarget,
} from '../../../../domain/spreadsheets/matchColumns';
import type { SheetColumn } from '../../../../domain/spreadsheets/sheet';
import { Column, ListPicker, Notice, Row } from '../../../common/ui';

interface Props {
  columns: SheetColumn[];
  targets: readonly ColumnTarget[];
  value: ColumnMatch;
  onChange: (match: ColumnMatch) => void;
}

/** Shows what each column of a file fills, and lets the user correct it. */
export function ColumnMatcher({ columns, targets, value, onChange }: Props): ReactElement {
  const missing = missingTargets(value, targets).map(target => target.label);
  const choices = [{ key: null, label: 'Ignore this column' }, ...targets];
  const holderOf = (key: string | null, except: number): string | undefined => {
    const holder = key === null || value[except] === key ? null : columns[value.indexOf(key)];
    return holder ? `Now filled from “${holder.heading}”` : undefined;
  };

  return (
    <Column>
      {missing.length > 0 && (
        <Notice mood="caution" message={`Choose a column for: ${missing.join(', ')}`} />
      )}
      <Row wrap align="flex-start">
        {columns.map(({ heading, example }, column) => (
          <ListPicker
            key={column}
            label={heading}
            hint={example ? `Such as “${example.replace(/\s+/g, ' ')}”` : 'Empty'}
            placeholder="Ignored"
            grow
            options={choices.map(({ key, label }) => ({
              value: key,
              label,
              detail: holderOf(key, column),
            }))}
            isChosen={key => key !== null && key === value[column]}
            onChoose={key => onChange(rematch(value, column, key))}
          />
        ))}
      </Row>
    </Column>
  );
}
