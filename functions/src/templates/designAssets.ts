import type { Firestore, Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import { Refusal } from '../../../domain/calls/refusal';
import { elementsOf } from '../../../domain/templates/artworkSource';
import { requireBackgroundsFit } from '../../../domain/templates/printBudget';
import type { ImageAsset } from '../../../domain/templates/stored';
import type { TemplateDesign } from '../../../domain/templates/template';
import type { OrgStore } from '../common/orgStore';
import { requireAssets, type Asset } from './assets';

/** The files that a design names. Pixel sizes come from the server's records, never the editor. */
export async function readDesignAssets(
  reader: Transaction | Firestore,
  org: OrgStore,
  design: TemplateDesign,
): Promise<{ files: Asset[]; images: ImageAsset[] }> {
  const backgrounds = design.pages.flatMap(page => page.background ?? []);
  const pdfPages = backgrounds.filter(background => background.kind === 'pdf');
  const pictures = [
    ...backgrounds.filter(background => background.kind === 'image'),
    ...elementsOf(design).flatMap(element =>
      element.type === 'image' && element.source.kind === 'file' ? element.source : [],
    ),
  ];
  const idsOf = (named: { fileId: string }[]): string[] => named.map(each => each.fileId);

  const imageFiles = await requireAssets(reader, org, 'image', idsOf(pictures));
  const images = imageFiles.flatMap(file => file.image ?? []);
  const previewIds = [...images, ...pdfPages].map(each => each.previewFileId);
  const [pdfs, previews] = await Promise.all([
    requireAssets(reader, org, 'pdf', idsOf(pdfPages)),
    requireAssets(reader, org, 'preview', previewIds),
  ]);
  // The proof shows the preview and the press gets the page, so they must be a pair.
  if (!pdfPages.every(page => previews.some(preview => isEqual(preview.background, page)))) {
    throw new Refusal('invalid', 'A background does not match its PDF. Upload it again');
  }
  requireBackgroundsFit(pdfs.map(pdf => pdf.size));
  return { files: [...imageFiles, ...pdfs, ...previews], images };
}
