import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { bleedBox } from '../../../../../artwork/paths';
import { formatTrim } from '../../../../../domain/templates/trimWords';
import { Column, Field, IconButton, Row } from '../../../../common/ui';
import { useDesignImage } from '../../hooks/useDesignImage';
import type { Editor } from '../../hooks/useEditor';
import { changePage, type DesignPage } from '../../services/designEdits';
import { UploadButton } from '../UploadButton';

const KINDS = { image: 'An image', pdf: 'A PDF page' };

export function BackgroundField({ editor }: { editor: Editor }): ReactElement {
  const { design, page, pageIndex } = editor;
  const setBackground = (background: DesignPage['background']): void =>
    editor.edit(changePage(pageIndex, () => ({ background })));
  const image = useDesignImage(editor, ({ fileId }) => setBackground({ kind: 'image', fileId }));
  const fullSize = formatTrim({ ...design.trim, ...bleedBox(design.trim, design.bleed) });

  return (
    <Field
      label="Background"
      aside={page.background ? KINDS[page.background.kind] : 'None'}
      hint={`Make it ${fullSize}, which includes the bleed.`}
    >
      <Row gap="sm" align="flex-start">
        <Column grow>
          <UploadButton label="Image" upload={image} />
        </Column>
        {page.background && (
          <IconButton
            label="Remove background"
            icon={X}
            look="quiet"
            onPress={() => setBackground(null)}
          />
        )}
      </Row>
    </Field>
  );
}
