import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { LIMITS } from '../../../../../domain/limits';
import { elementsOf } from '../../../../../domain/templates/artworkSource';
import { isBlank, type DesignPage } from '../../../../../domain/templates/template';
import { ConfirmDialog, IconButton, Row, Txt } from '../../../../common/ui';
import { newId } from '../../../../common/utils/newId';
import type { Editor } from '../../hooks/useEditor';
import { arrangePages, blankPage, changePage, moved } from '../../services/designEdits';
import { BackgroundField } from './BackgroundField';
import { NameField } from './NameField';
import { Section } from './Section';

export function PageSection({ editor }: { editor: Editor }): ReactElement {
  const { design, page, pageIndex, edit } = editor;
  const { pages } = design;
  const [deleting, setDeleting] = useState(false);
  const arrange = (arranged: DesignPage[], shown: number): void => {
    edit(arrangePages(arranged));
    editor.showPage(shown);
  };
  const move = (by: number): void => arrange(moved(pages, pageIndex, by), pageIndex + by);
  const duplicate = (): void => {
    const elements = page.elements.map(element => ({ ...element, id: newId() }));
    arrange([...pages, { ...page, name: blankPage(pages).name, elements }], pages.length);
  };
  const others = pages.filter(each => each !== page);
  const remove = (): void => {
    setDeleting(false);
    arrange(others, Math.max(pageIndex - 1, 0));
  };
  const hasRoomForCopy =
    pages.length < LIMITS.templatePages &&
    elementsOf(design).length + page.elements.length <= LIMITS.templateElements;

  return (
    <Section>
      <Row gap="none">
        <Txt kind="strong" role="heading" aria-level={2} grow>
          Page {pageIndex + 1} of {pages.length}
        </Txt>
        <IconButton
          label="Move page earlier"
          icon={ChevronLeft}
          disabled={pageIndex === 0}
          onPress={() => move(-1)}
        />
        <IconButton
          label="Move page later"
          icon={ChevronRight}
          disabled={pageIndex === others.length}
          onPress={() => move(1)}
        />
        <IconButton
          label="Duplicate page"
          icon={Copy}
          disabled={!hasRoomForCopy}
          onPress={duplicate}
        />
        <IconButton
          label="Delete page"
          icon={Trash}
          disabled={others.length === 0}
          onPress={isBlank(page) ? remove : () => setDeleting(true)}
        />
      </Row>
      <NameField
        label="Page name"
        value={page.name}
        onChange={name =>
          edit(
            changePage(pageIndex, () => ({ name })),
            `page ${pageIndex} name`,
          )
        }
      />
      <BackgroundField editor={editor} />
      {deleting && (
        <ConfirmDialog
          title={`Delete ${page.name}?`}
          keep={{ label: 'Keep it', onPress: () => setDeleting(false) }}
          lose={{ label: 'Delete', onPress: remove }}
        >
          Everything on this page goes with it, even what is locked.
        </ConfirmDialog>
      )}
    </Section>
  );
}
