import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { formatTrim } from '../../../../../domain/templates/trimWords';
import { dotted } from '../../../../../domain/words';
import { useLayout } from '../../../../common/hooks/useLayout';
import { useScreens } from '../../../../common/hooks/useScreens';
import { Column, IconButton, Row, Txt } from '../../../../common/ui';
import type { Editor } from '../../hooks/useEditor';

interface Props {
  editor: Editor;
  status: string;
  children: ReactNode;
}

export function EditorHeader({ editor, status, children }: Props): ReactElement {
  const screens = useScreens();
  const { narrow } = useLayout();
  const { design, undo, redo } = editor;
  return (
    <Row gap={narrow ? 'sm' : 'ms'}>
      <IconButton
        label="Back"
        icon={ArrowLeft}
        look="outline"
        onPress={() => screens.open('Templates')}
      />
      <Column gap="none" grow>
        <Txt kind={narrow ? 'heading' : 'title'} role="heading" aria-level={1} numberOfLines={1}>
          {design.name}
        </Txt>
        <Txt kind="small" numberOfLines={1}>
          {dotted(!narrow && formatTrim(design.trim), status)}
        </Txt>
      </Column>
      <Row gap="none">
        <IconButton label="Undo" icon={Undo2} disabled={!undo} onPress={() => undo?.()} />
        <IconButton label="Redo" icon={Redo2} disabled={!redo} onPress={() => redo?.()} />
      </Row>
      {children}
    </Row>
  );
}
