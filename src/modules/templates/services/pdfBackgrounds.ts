import { bleedBox } from '../../../../artwork/paths';
import { LIMITS } from '../../../../domain/limits';
import type { PdfPage } from '../../../../domain/templates/contracts';
import { templateSchema, type TemplateDesign } from '../../../../domain/templates/template';
import { blankPage, type DesignEdit } from './designEdits';
import { limitsOf } from './limitsOf';

/** Many PDFs state no trim, and are simply made at the size of the bleed. */
export function isSizedFor({ trim, bleed }: TemplateDesign, pdf: PdfPage): boolean {
  // Design tools round sizes, to a whole point at worst.
  return [trim, bleedBox(trim, bleed)].some(
    ({ width, height }) =>
      Math.abs(width - pdf.trim.width) < 1 && Math.abs(height - pdf.trim.height) < 1,
  );
}

export function takeSizeOf(pdf: PdfPage): DesignEdit {
  const { width, height } = pdf.trim;
  const bleed = Math.min(pdf.bleed, limitsOf(templateSchema.shape.bleed).max);
  return design => ({ ...design, bleed, trim: { ...design.trim, width, height } });
}

/** Puts PDF pages behind the template's, from `pageIndex` on, adding pages as needed. */
export function placePdfPages(pageIndex: number, pdfPages: PdfPage[]): DesignEdit {
  return design => {
    const pages = [...design.pages];
    // Pages may have been deleted while the PDF was uploading.
    const firstIndex = Math.min(pageIndex, pages.length);
    pdfPages.slice(0, LIMITS.templatePages - firstIndex).forEach(({ background }, offset) => {
      pages[firstIndex + offset] = {
        ...(pages[firstIndex + offset] ?? blankPage(pages)),
        background,
      };
    });
    return { ...design, pages };
  };
}
