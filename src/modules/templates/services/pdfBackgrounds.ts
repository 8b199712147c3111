import { LIMITS } from '../../../../domain/limits';
import type { PdfPage } from '../../../../domain/templates/contracts';
import { templateSchema, type TemplateDesign } from '../../../../domain/templates/template';
import { blankPage, type DesignEdit } from './designEdits';
import { limitsOf } from './limitsOf';

/** Design tools round sizes, to a whole point at worst. */
export function isSizedFor({ trim }: TemplateDesign, pdf: PdfPage): boolean {
  return Math.abs(trim.width - pdf.trim.width) < 1 && Math.abs(trim.height - pdf.trim.height) < 1;
}

export function takeSizeOf(pdf: PdfPage): DesignEdit {
  const { width, height } = pdf.trim;
  const bleed = Math.min(pdf.bleed, limitsOf(templateSchema.shape.bleed).max);
  return design => ({ ...design, bleed, trim: { ...design.trim, width, height } });
}

/** Puts PDF pages behind the template's, from `firstIndex` on, adding pages as needed. */
export function placePdfPages(firstIndex: number, pdfPages: PdfPage[]): DesignEdit {
  return design => {
    const pages = [...design.pages];
    pdfPages.slice(0, LIMITS.templatePages - firstIndex).forEach(({ background }, offset) => {
      pages[firstIndex + offset] = {
        ...(pages[firstIndex + offset] ?? blankPage(pages)),
        background,
      };
    });
    return { ...design, pages };
  };
}
