import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../../../../domain/limits';
import { Chips, IconButton, Row } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { blankPage, withPages } from '../../services/designEdits';

export function PageTabs({ editor }: { editor: Editor }): ReactElement {
  const { pages } = editor.design;
  return (
    <Row gap="sm" style={styles.shrinks}>
      <View style={styles.shrinks}>
        <Chips
          label="Pages"
          scrolls
          options={pages.map((page, value) => ({ value, label: page.name }))}
          value={editor.pageIndex}
          onChange={editor.showPage}
        />
      </View>
      <IconButton
        label="Add page"
        icon={Plus}
        disabled={pages.length >= LIMITS.templatePages}
        onPress={() => {
          editor.edit(design => withPages(design, [...design.pages, blankPage(design.pages)]));
          editor.showPage(pages.length);
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
