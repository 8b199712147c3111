import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { optionsOf, Panel, Scroller, Segments } from '../../../../common/ui';
import { space } from '../../../../theme';
import type { Editor, EditorTab } from '../../hooks/useEditor';
import { useEditorLayout } from '../../hooks/useEditorLayout';
import { ElementPanel } from './ElementPanel';
import { FieldsPanel } from './FieldsPanel';
import { LayersPanel } from './LayersPanel';
import { SetupPanel } from './SetupPanel';

const TABS = optionsOf<EditorTab>({
  element: 'Element',
  layers: 'Layers',
  fields: 'Fields',
  setup: 'Setup',
});

interface Props {
  editor: Editor;
  /** What is wrong on this page, by element id. */
  problems: ReadonlyMap<string, string> | undefined;
}

export function SidePanel({ editor, problems }: Props): ReactElement {
  const size = useEditorLayout().beside ? styles.beside : styles.under;
  const { tab, selected } = editor;
  return (
    <Panel gap="none" role="region" aria-label="Inspector" style={[styles.panel, size]}>
      <View style={styles.tabs}>
        <Segments label="Panel" options={TABS} value={tab} onChange={editor.showTab} />
      </View>
      <Scroller key={tab === 'element' ? selected?.id : tab} contentContainerStyle={styles.content}>
        {tab === 'element' && (
          <ElementPanel editor={editor} problem={selected && problems?.get(selected.id)} />
        )}
        {tab === 'layers' && <LayersPanel editor={editor} problems={problems} />}
        {tab === 'fields' && <FieldsPanel editor={editor} />}
        {tab === 'setup' && <SetupPanel editor={editor} />}
      </Scroller>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, overflow: 'hidden' },
  beside: { width: 344 },
  under: { flex: 1 },

  tabs: { padding: space.sm },
  content: { flexGrow: 1, gap: space.ms, padding: space.md, paddingTop: space.xs },
});
