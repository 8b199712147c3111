import sharp from 'sharp';
import { Refusal } from '../../../../domain/calls/refusal';
import { PRESS_SHEETS } from '../../../../domain/templates/pressSheets';
import { dotted } from '../../../../domain/words';
import { moveTo, PageWriter, type ReadFile } from '../PageWriter';
import { drawBlocks } from './blocks';
import { drawLetterhead, drawLogo } from './letterhead';
import { paginate } from './paginate';
import { abreast, Pen, stacked, type Strip } from './Pen';
import type { BusinessDocument, Letterhead } from './types';

const MARGIN = 46;
const FOOTER_ROOM = 24;
const PAGE_NUMBER_WIDTH = 100;
const OFFICE_IMAGES = { dpi: 300, jpegQuality: 90 };

export interface DocumentRun {
  letterhead: Letterhead;
  paper: 'A4' | 'Letter';
  documents: readonly BusinessDocument[];
  /** Gives the logo, and the images of any proof. */
  readFile: ReadFile;
}

function footer(pen: Pen, { title, reference }: BusinessDocument, numbering: string): Strip[] {
  const width = pen.width - PAGE_NUMBER_WIDTH;
  return abreast([
    pen.lines(dotted(title, reference), 'quiet', { x: 0, width }).slice(0, 1),
    pen.lines(numbering, 'quiet', { x: width, width: PAGE_NUMBER_WIDTH, align: 'right' }),
  ]);
}

/** One PDF, in which each document starts a page and numbers its own. */
export async function writeDocuments(run: DocumentRun): Promise<Buffer> {
  const { letterhead, documents, readFile } = run;
  if (documents.length === 0) throw new Refusal('invalid', 'There is nothing to print');
  const paper = PRESS_SHEETS[run.paper];
  const writer = new PageWriter(readFile, OFFICE_IMAGES);
  const pen = new Pen(writer, paper.width - 2 * MARGIN);
  const { logoFileId } = letterhead;
  const logo = logoFileId
    ? await drawLogo(pen, logoFileId, await sharp(await readFile(logoFileId)).metadata())
    : [];
  const placed = (strips: Strip[], y: number): string =>
    `q ${moveTo(MARGIN, y)} ${stacked(strips).operators} Q\n`;

  for (const document of documents) {
    const head = { strips: drawLetterhead(pen, letterhead, logo, document) };
    const groups = [head, ...(await drawBlocks(pen, document.blocks))];
    const pages = paginate(groups, paper.height - 2 * MARGIN - FOOTER_ROOM);
    pages.forEach((strips, index) => {
      const foot = footer(pen, document, `Page ${index + 1} of ${pages.length}`);
      const operators = placed(strips, MARGIN) + placed(foot, paper.height - MARGIN);
      writer.addPage(paper, [writer.content(operators)]);
    });
  }
  return writer.finish();
}
