import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { designOf, type StoredBrandKit, type Template } from '../../../../domain/templates/stored';
import type { TemplateDesign } from '../../../../domain/templates/template';
import type { Pages } from '../../../common/api/pages';
import { useScreens } from '../../../common/hooks/useScreens';
import { useSettled } from '../../../common/hooks/useSettled';
import {
  Button,
  Column,
  Loaded,
  NoMatches,
  Page,
  Row,
  SearchBox,
  ShowMore,
  StateMessage,
} from '../../../common/ui';
import { space } from '../../../theme';
import { DeleteTemplateDialog } from '../components/DeleteTemplateDialog';
import { NewTemplateDialog } from '../components/NewTemplateDialog';
import { TemplateCard } from '../components/TemplateCard';
import { WithBrandKit } from '../components/WithBrandKit';
import { useTemplates } from '../hooks/useTemplates';

const NARROWEST_CARD = 270;

export function TemplatesScreen(): ReactElement {
  const screens = useScreens();
  const [typed, setTyped] = useState('');
  const search = useSettled(typed);
  const { pages, loadingMore, loadMore } = useTemplates(search);
  const [room, setRoom] = useState(NARROWEST_CARD);
  const [creating, setCreating] = useState<{ copyOf?: TemplateDesign } | null>(null);
  const [deleting, setDeleting] = useState<Template | null>(null);

  const columns = Math.max(Math.floor((room + space.md) / (NARROWEST_CARD + space.md)), 1);
  const skeleton = { rows: 2, columns, height: 290 };
  const open = (templateId: string): void => screens.open('TemplateEditor', { templateId });

  function grid({ rows, hasMore }: Pages<Template>, kit: StoredBrandKit): ReactElement {
    if (rows.length === 0 && search) return <NoMatches onClear={() => setTyped('')} />;
    if (rows.length === 0) {
      const advice = 'Make one, publish it, and choose it for a catalog item.';
      return <StateMessage icon={LayoutTemplate} title="No templates yet" advice={advice} />;
    }
    return (
      <>
        <Row role="list" wrap gap="md" align="stretch">
          {rows.map(template => (
            <TemplateCard
              key={template.id}
              template={template}
              kit={kit}
              width={Math.floor((room + space.md) / columns) - space.md}
              onOpen={() => open(template.id)}
              onCopy={() => setCreating({ copyOf: designOf(template) })}
              onDelete={() => setDeleting(template)}
            />
          ))}
        </Row>
        {hasMore && (
          <ShowMore note={pages.error?.message} pending={loadingMore} onPress={loadMore} />
        )}
      </>
    );
  }

  return (
    <Page
      back
      scrolls
      title="Templates"
      actions={
        <Row gap="sm">
          <Button
            label="Brand kit"
            icon={SwatchBook}
            look="outline"
            onPress={() => screens.open('BrandKit')}
          />
          <Button label="New template" icon={Plus} online onPress={() => setCreating({})} />
        </Row>
      }
    >
      <SearchBox label="Search templates" value={typed} onChange={setTyped} />
      <Column
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
      >
        <WithBrandKit skeleton={skeleton}>
          {kit => (
            <Loaded from={pages} skeleton={skeleton}>
              {loaded => grid(loaded, kit)}
            </Loaded>
          )}
        </WithBrandKit>
      </Column>
      {creating && (
        <NewTemplateDialog {...creating} onCreated={open} onClose={() => setCreating(null)} />
      )}
      {deleting && <DeleteTemplateDialog template={deleting} onClose={() => setDeleting(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ grid: { flexGrow: 1 } });
