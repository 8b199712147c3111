import { layOut } from '../../../artwork/layOut';
import type { ArtworkInputs, Layout, Mark, Values } from '../../../artwork/types';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import type { PressSheet } from '../../../domain/templates/pressSheets';
import { IMAGE_QUALITIES, type ImageQuality } from './embedImage';
import { PageWriter, type ReadFile } from './PageWriter';
import { numbers } from './PdfFile';
import { writePressMetadata, type PressDetails } from './pressMetadata';
import { addImposed, addOneUp, requireGrid, type PaintedRow } from './sheets';

/** An object's line in the cross-reference table. */
const INDEX_BYTES = 20;
/** A page's own object, apart from the list of its row's contents. */
const PAGE_BYTES = 240;
/** A first row larger than this leaves so little room that a run would need a file for every few. */
const CROWDED = LIMITS.uploadBytes * 0.9;

export interface PrintRun extends PressDetails {
  inputs: ArtworkInputs;
  readFile: ReadFile;
  rows: readonly Values[];
  /** Without one, each page holds one piece. */
  sheet?: PressSheet | null;
  fromRow?: number;
  maxBytes?: number;
  /** Asked after each row, so every call writes at least one. */
  outOfTime?: (nextRow: number) => boolean;
}

export interface PrintFile {
  bytes: Buffer;
  /** `rows.length` once all are done. */
  nextRow: number;
}

/** Each stretch of artwork that no field changes is stored once for the whole file. */
async function paintPage(writer: PageWriter, marks: Mark[]): Promise<string> {
  const contents: string[] = [];
  let start = 0;
  for (const [index, { fixed }] of marks.entries()) {
    if (index + 1 < marks.length && marks[index + 1]?.fixed === fixed) continue;
    const operators = await writer.paint(marks.slice(start, index + 1));
    contents.push(fixed ? writer.sharedContent(operators) : writer.content(operators));
    start = index + 1;
  }
  return contents.join(' ');
}

async function writeRows(
  run: PrintRun,
  toRow: number,
  images: ImageQuality,
): Promise<PrintFile & { isCrowded: boolean }> {
  const { rows, sheet, fromRow = 0, maxBytes = LIMITS.uploadBytes } = run;
  const { trim, bleed } = run.inputs.template;
  const piece = { ...trim, bleed };
  if (sheet) requireGrid(piece, sheet);
  const writer = new PageWriter(run.readFile, images);
  const metadata = await writePressMetadata(writer.file, run);

  const painted: PaintedRow[] = [];
  let pageBytes = 0;
  let firstRowBytes = 0;
  for (const values of rows.slice(fromRow, toRow)) {
    const { pages, problems } = layOut(run.inputs, values);
    if (problems[0])
      throw new Refusal('invalid', `Row ${fromRow + painted.length + 1}: ${problems[0].message}`);
    const rewind = writer.checkpoint();
    // Every row is kept, and an array that is pushed to reserves room for many more.
    const row: PaintedRow = new Array<string>(pages.length);
    for (const [index, { marks }] of pages.entries()) row[index] = await paintPage(writer, marks);
    for (const contents of row) pageBytes += PAGE_BYTES + contents.length;
    // Font subsets are written last, and nearly always fit in the fiftieth that is left for them.
    const size = writer.file.size + writer.file.objectCount * INDEX_BYTES + pageBytes;
    firstRowBytes ||= size;
    if (painted.length > 0 && size > maxBytes * 0.98) {
      rewind();
      break;
    }
    painted.push(row);
    if (run.outOfTime?.(fromRow + painted.length)) break;
  }

  if (sheet) addImposed(writer, piece, painted, { name: sheet, repeat: rows.length === 1 });
  else addOneUp(writer, piece, painted);
  const nextRow = fromRow + painted.length;
  const isCrowded = nextRow < rows.length && firstRowBytes > CROWDED;
  return { bytes: writer.finish(metadata), nextRow, isCrowded };
}

/**
 * Writes rows until the file is full or time is up. Images lose quality only when one row alone
 * would all but fill it.
 */
export async function writePrintFile(run: PrintRun): Promise<PrintFile> {
  const { rows, fromRow = 0, maxBytes = LIMITS.uploadBytes } = run;
  if (fromRow >= rows.length) throw new Refusal('invalid', 'There are no rows to print');
  for (const images of IMAGE_QUALITIES) {
    for (let toRow = rows.length; toRow > fromRow;) {
      const { isCrowded, ...file } = await writeRows(run, toRow, images);
      if (isCrowded && images !== IMAGE_QUALITIES.at(-1)) break;
      if (file.bytes.length <= maxBytes) return file;
      toRow = (fromRow + file.nextRow) >> 1;
    }
  }
  const limit = `${numbers(maxBytes / 2 ** 20)} MB`;
  throw new Refusal('overLimit', `Row ${fromRow + 1} alone passes the limit of ${limit}`);
}

/** The piece as it will be once trimmed. */
export async function writeProof(layout: Layout, readFile: ReadFile): Promise<Buffer> {
  for (const images of IMAGE_QUALITIES) {
    const writer = new PageWriter(readFile, images);
    for (const { marks } of layout.pages) writer.addPage(layout, [await paintPage(writer, marks)]);
    const bytes = writer.finish();
    if (bytes.length <= LIMITS.uploadBytes) return bytes;
  }
  throw new Refusal('overLimit', `A proof can be at most ${LIMITS.uploadBytes / 2 ** 20} MB`);
}
