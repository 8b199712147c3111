import { layOut } from '../../../artwork/layOut';
import { bleedBox } from '../../../artwork/paths';
import type { ArtworkInputs, Layout, Values } from '../../../artwork/types';
import { Refusal } from '../../../domain/calls/refusal';
import { LIMITS } from '../../../domain/limits';
import { PageWriter, type ReadFile } from './PageWriter';
import { numbers } from './PdfFile';
import { writePressMetadata, type PressDetails } from './pressMetadata';

const MARK_GAP = 3;
const MARK_LENGTH = 15;
/** An object's share of the cross-reference table and the page tree. */
const INDEX_BYTES = 26;

export interface PrintRun extends PressDetails {
  inputs: ArtworkInputs;
  readFile: ReadFile;
  rows: readonly Values[];
  fromRow?: number;
  maxBytes?: number;
  /** Asked after each row, so every call writes at least one. */
  outOfTime?: (nextRow: number) => boolean;
}

function cropMarks({ width, height, bleed }: Layout): string {
  const [near, far] = [bleed + MARK_GAP, bleed + MARK_GAP + MARK_LENGTH];
  const line = (x: number, y: number, toX: number, toY: number): string =>
    `${numbers(x, y)} m ${numbers(toX, toY)} l `;
  const upright = [0, width].map(
    x => line(x, -far, x, -near) + line(x, height + near, x, height + far),
  );
  const level = [0, height].map(
    y => line(-far, y, -near, y) + line(width + near, y, width + far, y),
  );
  return `0.25 w ${[...upright, ...level].join('')}S`;
}

async function addPages(writer: PageWriter, layout: Layout, forPress: boolean): Promise<void> {
  const margin = forPress ? layout.bleed + 2 * MARK_GAP + MARK_LENGTH : 0;
  const sheet = bleedBox(layout, margin);
  const inset = (by: number): string => numbers(by, by, sheet.width - by, sheet.height - by);
  const boxes = forPress
    ? `/TrimBox[${inset(margin)}]/BleedBox[${inset(margin - layout.bleed)}]`
    : '';
  const marks = forPress
    ? `${writer.ink({ spot: 'All', cmyk: [100, 100, 100, 100] }, 'stroke')} ${cropMarks(layout)}`
    : '';
  const { x, y, width, height } = bleedBox(layout, layout.bleed);
  const opening = `1 0 0 1 ${numbers(margin, margin)} cm ${marks} ${numbers(x, y, width, height)} re W n\n`;
  for (const page of layout.pages) {
    if (page.background?.kind === 'pdf')
      throw new Refusal('invalid', 'A PDF background cannot be printed');
    writer.addPage(sheet, opening + (await writer.paint(page.marks)), boxes);
  }
}

/** Writes rows until the file is full or time is up. `nextRow` is `rows.length` once all are done. */
export async function writePrintFile(run: PrintRun): Promise<{ bytes: Buffer; nextRow: number }> {
  const { rows, fromRow = 0, maxBytes = LIMITS.uploadBytes } = run;
  if (fromRow >= rows.length) throw new Refusal('invalid', 'There are no rows to print');
  const writer = new PageWriter(run.readFile);
  const metadata = await writePressMetadata(writer.file, run);

  let nextRow = fromRow;
  for (const values of rows.slice(fromRow)) {
    const layout = layOut(run.inputs, values);
    if (layout.problems[0])
      throw new Refusal('invalid', `Row ${nextRow + 1}: ${layout.problems[0].message}`);
    const rewind = writer.checkpoint();
    await addPages(writer, layout, true);
    // Font subsets are written last, and nearly always fit in the fiftieth that is left for them.
    if (
      nextRow > fromRow &&
      writer.file.size + writer.file.objectCount * INDEX_BYTES > maxBytes * 0.98
    ) {
      rewind();
      break;
    }
    nextRow += 1;
    if (run.outOfTime?.(nextRow)) break;
  }

  const bytes = writer.finish(metadata);
  if (bytes.length <= maxBytes) return { bytes, nextRow };
  if (nextRow === fromRow + 1)
    throw new Refusal(
      'overLimit',
      `Row ${nextRow} alone passes the limit of ${numbers(maxBytes / 2 ** 20)} MB`,
    );
  return writePrintFile({ ...run, rows: rows.slice(0, (fromRow + nextRow) >> 1) });
}

/** The piece as it will be once trimmed. */
export async function writeProof(layout: Layout, readFile: ReadFile): Promise<Buffer> {
  const writer = new PageWriter(readFile);
  await addPages(writer, layout, false);
  return writer.finish();
}
