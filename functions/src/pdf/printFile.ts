import { layOut } from '../../../artwork/layOut';
import type { ArtworkInputs, Layout, Mark, Values } from '../../../artwork/types';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import type { PressSheet } from '../../../domain/templates/pressSheets';
import { FAIR_IMAGES, IMAGE_QUALITIES, type ImageQuality } from './embedImage';
import { PageWriter, type ReadFile } from './PageWriter';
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

export interface WrittenRows {
  bytes: Buffer;
  /** `rows.length` once all are done. */
  nextRow: number;
}

interface Attempt {
  images: ImageQuality;
  maxBytes: number;
}

interface Outcome {
  fits: boolean;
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

/** Null as soon as the file passes `maxBytes`, since large images take seconds each. */
async function paintRow(
  writer: PageWriter,
  { pages }: Layout,
  maxBytes: number,
): Promise<PaintedRow | null> {
  // Every row is kept, and an array that is pushed to reserves room for many more.
  const row: PaintedRow = new Array<string>(pages.length);
  for (const [index, { marks }] of pages.entries()) {
    row[index] = await paintPage(writer, marks);
    if (writer.file.size > maxBytes) return null;
  }
  return row;
}

async function writeRows(
  run: PrintRun,
  toRow: number,
  { images, maxBytes }: Attempt,
): Promise<WrittenRows & Outcome> {
  const { rows, sheet, fromRow = 0 } = run;
  const { trim, bleed } = run.inputs.template;
  const piece = { ...trim, bleed };
  if (sheet) requireGrid(piece, sheet);
  const writer = new PageWriter(run.readFile, images);
  const metadata = await writePressMetadata(writer.file, run);

  const painted: PaintedRow[] = [];
  let pageBytes = 0;
  let firstRowBytes = 0;
  for (const values of rows.slice(fromRow, toRow)) {
    const layout = layOut(run.inputs, values);
    const [problem] = layout.problems;
    if (problem)
      throw new Refusal('invalid', `Row ${fromRow + painted.length + 1}: ${problem.message}`);
    const rewind = writer.checkpoint();
    const row = await paintRow(writer, layout, maxBytes);
    for (const contents of row ?? []) pageBytes += PAGE_BYTES + contents.length;
    // Font subsets are written last, and nearly always fit in the fiftieth that is left for them.
    const size = writer.file.size + writer.file.objectCount * INDEX_BYTES + pageBytes;
    firstRowBytes ||= size;
    if (!row || (painted.length > 0 && size > maxBytes * 0.98)) {
      rewind();
      break;
    }
    painted.push(row);
    if (run.outOfTime?.(fromRow + painted.length)) break;
  }

  if (sheet) addImposed(writer, piece, painted, { name: sheet, repeat: rows.length === 1 });
  else addOneUp(writer, piece, painted);
  const bytes = writer.finish(metadata);
  if (bytes.length > maxBytes && painted.length > 1) {
    return writeRows(run, fromRow + Math.floor(painted.length / 2), { images, maxBytes });
  }
  const nextRow = fromRow + painted.length;
  const isCrowded = nextRow < rows.length && firstRowBytes > CROWDED;
  return { bytes, nextRow, fits: painted.length > 0 && bytes.length <= maxBytes && !isCrowded };
}

/**
 * Images lose quality only as far as it takes to fit the limit. A piece that no loss would fit
 * has still passed preflight and must print, so it gets a larger file.
 */
async function bestThatFits<Written extends Outcome>(
  maxBytes: number,
  write: (attempt: Attempt) => Promise<Written>,
): Promise<Written> {
  for (const images of IMAGE_QUALITIES) {
    const written = await write({ images, maxBytes });
    if (written.fits) return written;
  }
  return write({ images: FAIR_IMAGES, maxBytes: Infinity });
}

/** Writes rows until the file is full or time is up. */
export async function writePrintFile(run: PrintRun): Promise<WrittenRows> {
  const { rows, fromRow = 0, maxBytes = LIMITS.uploadBytes } = run;
  if (fromRow >= rows.length) throw new Refusal('invalid', 'There are no rows to print');
  return bestThatFits(maxBytes, attempt => writeRows(run, rows.length, attempt));
}

/** The piece as it will be once trimmed. */
export async function writeProof(layout: Layout, readFile: ReadFile): Promise<Buffer> {
  const { bytes } = await bestThatFits(LIMITS.uploadBytes, async ({ images, maxBytes }) => {
    const writer = new PageWriter(readFile, images);
    const pages = await paintRow(writer, layout, maxBytes);
    for (const page of pages ?? []) writer.addPage(layout, [page]);
    const proof = writer.finish();
    return { bytes: proof, fits: pages !== null && proof.length <= maxBytes };
  });
  return bytes;
}
