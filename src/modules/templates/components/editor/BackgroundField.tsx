import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { bleedBox } from '../../../../../artwork/paths';
import { acceptPdfCall } from '../../../../../domain/templates/contracts';
import type { DesignPage } from '../../../../../domain/templates/template';
import { formatTrim } from '../../../../../domain/templates/trimWords';
import { callServer } from '../../../../common/api/callServer';
import { Column, Field, IconButton, Row } from '../../../../common/ui';
import { useCheckedUpload } from '../../../../common/hooks/useCheckedUpload';
import { useDesignImage } from '../../hooks/useDesignImage';
import type { Editor } from '../../hooks/useEditor';
import { changePage } from '../../services/designEdits';
import { isSizedFor, placePdfPages } from '../../services/pdfBackgrounds';
import { UploadButton } from '../UploadButton';

const KINDS = { image: 'An image', pdf: 'A PDF page' };

export function BackgroundField({ editor }: { editor: Editor }): ReactElement {
  const { design, page, pageIndex } = editor;
  const setBackground = (background: DesignPage['background']): void =>
    editor.edit(changePage(pageIndex, () => ({ background })));
  const image = useDesignImage(editor, ({ fileId }) => setBackground({ kind: 'image', fileId }));
  const pdf = useCheckedUpload(
    'pdf',
    fileId => callServer(acceptPdfCall, { fileId }),
    pages => {
      editor.showNotice(null);
      const isPlain = pages.length === 1 && pages.every(each => isSizedFor(design, each));
      if (isPlain) editor.edit(placePdfPages(pageIndex, pages));
      else editor.setWaitingPdf({ pdf: pages, pageIndex });
    },
    editor.showNotice,
  );
  const fullSize = formatTrim({ ...design.trim, ...bleedBox(design.trim, design.bleed) });

  return (
    <Field
      label="Background"
      aside={page.background ? KINDS[page.background.kind] : 'None'}
      hint={`Make it ${fullSize}, which includes the bleed.`}
    >
      <Row gap="sm" align="flex-start">
        <Column grow>
          <UploadButton label="PDF" upload={pdf} />
        </Column>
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
