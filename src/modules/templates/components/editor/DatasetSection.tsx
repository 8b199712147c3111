import { useState, type ReactElement } from 'react';
import type { TemplateDesign } from '../../../../../domain/templates/template';
import { optionsOf, RecordPicker, Txt } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { useSourceList, useSourceLists } from '../../hooks/useTemplates';
import { Segments } from '../../../../common/ui/Segments';
import { Section } from './Section';

const SOURCES = optionsOf({ none: 'None', locations: 'Locations', users: 'Users', list: 'A list' });

export function DatasetSection({ editor }: { editor: Editor }): ReactElement {
  const { sourceDataset } = editor.design;
  const [choosingList, setChoosingList] = useState(false);
  const listId = sourceDataset?.kind === 'list' ? sourceDataset.listId : null;
  const list = useSourceList(listId).data;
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
          error={list === null ? 'This list has been deleted. Choose another' : undefined}
          shown={list?.name}
          chosenId={listId}
          useChoices={useSourceLists}
          describe={({ name }) => ({ title: name })}
          onChoose={chosen => setSource(chosen && { kind: 'list', listId: chosen.id })}
        />
      )}
    </Section>
  );
}
