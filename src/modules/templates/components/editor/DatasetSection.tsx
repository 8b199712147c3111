import { useState, type ReactElement } from 'react';
import type { TemplateDesign } from '../../../../../domain/templates/template';
import { countOf } from '../../../../../domain/words';
import { optionsOf, RecordPicker, Segments, Txt } from '../../../../common/ui';
import { useActiveDataLists, useDataList } from '../../../personalisation/hooks/useDataLists';
import type { Editor } from '../../hooks/useEditor';
import { Section } from './Section';

const SOURCES = optionsOf({ none: 'None', locations: 'Locations', users: 'Users', list: 'A list' });

export function DatasetSection({ editor }: { editor: Editor }): ReactElement {
  const { sourceDataset } = editor.design;
  const [choosingList, setChoosingList] = useState(false);
  const listId = sourceDataset?.kind === 'list' ? sourceDataset.listId : null;
  const list = useDataList(listId).data;
  const kind = sourceDataset?.kind ?? (choosingList ? 'list' : 'none');
  const setSource = (source: TemplateDesign['sourceDataset']): void =>
    editor.edit(design => ({ ...design, sourceDataset: source }), 'sourceDataset');

  return (
    <Section title="Data source">
      <Txt kind="small">
        Lets orderers make one piece for each row. They can always use a spreadsheet of their own.
      </Txt>
      <Segments
        label="Data source"
        options={SOURCES}
        value={kind}
        onChange={chosen => {
          if (chosen === kind) return;
          setChoosingList(chosen === 'list');
          setSource(chosen === 'locations' || chosen === 'users' ? { kind: chosen } : null);
        }}
      />
      {kind === 'list' && (
        <RecordPicker
          label="Data list"
          hint="Lists are kept under Admin, Data lists."
          error={
            list?.active === false
              ? 'This list is archived, so nobody can order from it'
              : undefined
          }
          shown={list?.name}
          chosenId={listId}
          useChoices={useActiveDataLists}
          describe={({ name, rowCount }) => ({ title: name, subtitle: countOf(rowCount, 'row') })}
          onChoose={chosen => setSource(chosen && { kind: 'list', listId: chosen.id })}
        />
      )}
    </Section>
  );
}
