import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';
import type { Size } from '../../../artwork/types';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import { requireBackgroundsFit } from '../../../domain/templates/printBudget';
import { trimSchema } from '../../../domain/templates/trim';
import { artAreaOf } from './backgrounds/artArea';
import { damagedPdf, openPdf } from './backgrounds/openPdf';
import { BEST_IMAGES } from './embedImage';
import { PageWriter } from './PageWriter';

/** In points. Its own size is the trim's, with the bleed all round. */
export interface BackgroundPage extends Size {
  trim: Size;
  bleed: number;
  /** A JPEG. */
  preview: Buffer;
}

const PREVIEW_SIDE = 2_000;

/** The pages as a print file will hold them. */
async function reprint(bytes: Uint8Array, sizes: Size[]): Promise<Buffer> {
  const writer = new PageWriter(() => Promise.resolve(bytes), BEST_IMAGES);
  for (const [pageIndex, { width, height }] of sizes.entries()) {
    const box = { x: 0, y: 0, width, height };
    const page = { fileId: '', previewFileId: '', pageIndex, box, clip: box };
    writer.addPage(box, [writer.content(await writer.paint([{ kind: 'pdf', ...page }]))]);
  }
  return writer.finish();
}

async function readPages(bytes: Uint8Array): Promise<BackgroundPage[]> {
  const pages = (await openPdf(bytes)).getPages();
  if (pages.length === 0) throw new Refusal('invalid', 'This PDF has no pages');
  if (pages.length > LIMITS.templatePages) {
    const limit = `A template has at most ${LIMITS.templatePages}`;
    throw new Refusal('overLimit', `This PDF has ${pages.length} pages. ${limit}`);
  }
  const areas = pages.map(artAreaOf);
  for (const { trim } of areas) {
    const fault = trimSchema.safeParse({ ...trim, unit: 'in' }).error?.issues[0];
    if (fault) throw new Refusal('invalid', `This PDF's size cannot be printed. ${fault.message}`);
  }
  const reprinted = await reprint(bytes, areas);
  requireBackgroundsFit([reprinted.length]);

  // A fresh instance each time: its memory never shrinks, and a bad file can leave it unusable.
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(reprinted);
    const read: BackgroundPage[] = [];
    for (const [index, { width, height, trim, bleed }] of areas.entries()) {
      const scale = PREVIEW_SIDE / Math.max(width, height);
      const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
      const { data } = await document.getPage(index).render({ ...size, render: 'bitmap' });
      const preview = await sharp(data, { raw: { ...size, channels: 4 } })
        .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
        .toBuffer();
      read.push({ width, height, trim, bleed, preview });
    }
    document.destroy();
    return read;
  } finally {
    library.destroy();
  }
}

/** Imports each page as printing will and draws the result, so that a bad PDF fails at upload. */
export async function inspectBackground(bytes: Uint8Array): Promise<BackgroundPage[]> {
  requireBackgroundsFit([bytes.length]);
  try {
    return await readPages(bytes);
  } catch (error) {
    throw error instanceof Refusal ? error : damagedPdf();
  }
}
