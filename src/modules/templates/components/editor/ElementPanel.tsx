import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { TemplateElement } from '../../../../../domain/templates/element';
import {
  IconButton,
  IconTile,
  Notice,
  Row,
  StateMessage,
  ToggleButton,
  Txt,
} from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';
import { removeElement, toggleLock } from '../../services/designEdits';
import { ELEMENT_KINDS, kindOf } from '../../services/elementWords';
import { copyOf } from '../../services/newElements';
import { ELEMENT_ICONS } from './elementIcons';
import { FrameSection } from './FrameSection';
import { ImageSection, LogoSection } from './PictureSections';
import type { Inspected } from './property';
import { QrSection } from './QrSection';
import { Sections } from './Section';
import { ShapeSection } from './ShapeSection';
import { TextSections } from './TextSections';

function Particulars({ editor, element }: Inspected<TemplateElement>): ReactElement {
  switch (element.type) {
    case 'text':
      return <TextSections editor={editor} element={element} />;
    case 'shape':
      return <ShapeSection editor={editor} element={element} />;
    case 'qr':
      return <QrSection editor={editor} element={element} />;
    case 'image':
      return <ImageSection editor={editor} element={element} />;
    case 'logo':
      return <LogoSection />;
  }
}

export function ElementPanel(props: { editor: Editor; problem?: string | null }): ReactElement {
  const { editor, problem } = props;
  const { selected: element, edit } = editor;
  if (!element) {
    const advice = 'Tap something on the page to change it, or add something new.';
    return <StateMessage icon={MousePointerClick} title="Nothing selected" advice={advice} />;
  }

  const kind = kindOf(element);
  const locked = editor.isLocked(element);
  const switchLock = (): void => edit(toggleLock(element.id));
  return (
    <>
      <Row gap="none">
        <Row gap="sm" grow>
          <IconTile icon={ELEMENT_ICONS[kind]} size={32} />
          <Txt kind="heading" role="heading" aria-level={2} numberOfLines={1} grow>
            {ELEMENT_KINDS[kind]}
          </Txt>
        </Row>
        <ToggleButton
          label="Lock"
          icon={locked ? Lock : LockOpen}
          value={locked}
          onChange={switchLock}
        />
        <IconButton
          label="Duplicate"
          icon={Copy}
          onPress={() => editor.add(copyOf(editor, element))}
        />
        <IconButton
          label="Delete"
          icon={Trash}
          disabled={locked}
          onPress={() => edit(removeElement(element.id))}
        />
      </Row>
      <Notice mood="caution" message={problem} />
      {locked ? (
        <StateMessage
          icon={Lock}
          mood="neutral"
          title="Locked"
          advice="This brand element cannot be moved, changed or deleted until it is unlocked."
          action={{ label: 'Unlock', onPress: switchLock }}
        />
      ) : (
        <Sections>
          <Particulars editor={editor} element={element} />
          <FrameSection editor={editor} element={element} />
        </Sections>
      )}
    </>
  );
}
