import { useState, type ReactElement } from 'react';
import { formatLength, formatTrim } from '../../../../../domain/templates/trimWords';
import { Button, CheckField, ChoiceField, Dialog, Txt } from '../../../../common/ui';
import type { Editor, WaitingPdf } from '../../hooks/useEditor';
import { isSizedFor, placePdfPages, takeSizeOf } from '../../services/pdfBackgrounds';

type Props = WaitingPdf & { editor: Editor };

/** Asks what a PDF leaves open: which of its pages to use, and whose size wins. */
export function PdfDialog({ editor, pdf, pageIndex }: Props): ReactElement {
  const { design } = editor;
  const onClose = (): void => editor.setWaitingPdf(null);
  const { unit } = design.trim;
  const [onlyPage, setOnlyPage] = useState<number | null>(null);
  const [resizing, setResizing] = useState(false);
  const chosen = pdf.filter((_, index) => onlyPage === null || index === onlyPage);
  const misfit = chosen[0] && !isSizedFor(design, chosen[0]) ? chosen[0] : null;

  function apply(): void {
    const place = placePdfPages(pageIndex, chosen);
    editor.edit(now => place(misfit && resizing ? takeSizeOf(misfit)(now) : now));
    onClose();
  }

  return (
    <Dialog
      title="PDF background"
      onClose={onClose}
      footer={<Button label="Use this PDF" onPress={apply} />}
    >
      <Txt>It stays as vectors, and is centred on the page at its own size.</Txt>
      {pdf.length > 1 && (
        <ChoiceField
          label="Pages to use"
          hint={onlyPage === null ? 'They go behind this page and those after it.' : undefined}
          options={[
            { value: null, label: `All ${pdf.length}` },
            ...pdf.map((_, value) => ({ value, label: `Page ${value + 1}` })),
          ]}
          value={onlyPage}
          onChange={setOnlyPage}
        />
      )}
      {misfit && (
        <CheckField
          label="Resize the template to match"
          hint={`The PDF is ${formatTrim({ ...misfit.trim, unit })} with a bleed of ${formatLength(misfit.bleed, unit)} ${unit}. The template is ${formatTrim(design.trim)}.`}
          value={resizing}
          onChange={setResizing}
        />
      )}
    </Dialog>
  );
}
