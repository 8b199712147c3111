import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { bleedBox } from '../../../artwork/paths';
import type { Box, Size } from '../../../artwork/types';
import { Refusal } from '../../../domain/calls/refusal';
import {
  gridFor,
  PRESS_SHEETS,
  type Grid,
  type Piece,
  type PressSheet,
} from '../../../domain/templates/pressSheets';
import { setLine, showLine } from './documents/text';
import { clipTo, moveTo, type PageWriter } from './PageWriter';
import { numbers } from './PdfFile';

/** The stored contents of each page of one row, which measure from the corner of its trim. */
export type PaintedRow = string[];

const MARK_GAP = 3;
const MARK_LENGTH = 15;
const LABEL_SIZE = 5;

/** The trim of each place on the sheet, row by row. */
function placesOn(sheet: Size, piece: Piece, { across, down, turned }: Grid): Box[] {
  const [width, height] = turned ? [piece.height, piece.width] : [piece.width, piece.height];
  const starts = (room: number, count: number, side: number): number[] =>
    range(count).map(
      index => room / 2 + (index - count / 2) * (side + 2 * piece.bleed) + piece.bleed,
    );
  return starts(sheet.height, down, height).flatMap(y =>
    starts(sheet.width, across, width).map(x => ({ x, y, width, height })),
  );
}

/** What every side of a sheet has: its boxes, and a mark at both ends of each cut. */
function frameOf(
  writer: PageWriter,
  sheet: Size,
  places: Box[],
  bleed: number,
): { boxes: string; marks: string; left: number; top: number } {
  const { x: left = 0, y: top = 0 } = places[0] ?? {};
  const inset = (by: number): string =>
    numbers(left - by, top - by, sheet.width - left + by, sheet.height - top + by);
  const starts = (margin: number, room: number): number[] => [
    margin - bleed - MARK_GAP - MARK_LENGTH,
    room - margin + bleed + MARK_GAP,
  ];
  const line = (x: number, y: number, across: number, down: number): string =>
    `${numbers(x, y)} m ${numbers(x + across, y + down)} l`;
  const lines = places.flatMap(({ x, y, width, height }) => [
    ...starts(top, sheet.height).flatMap(from =>
      [x, x + width].map(cut => line(cut, from, 0, MARK_LENGTH)),
    ),
    ...starts(left, sheet.width).flatMap(from =>
      [y, y + height].map(cut => line(from, cut, MARK_LENGTH, 0)),
    ),
  ]);
  const everyPlate = writer.ink({ spot: 'All', cmyk: [100, 100, 100, 100] }, 'stroke');
  return {
    boxes: `/TrimBox[${inset(0)}]/BleedBox[${inset(bleed)}]`,
    marks: writer.content(`${everyPlate} 0.25 w ${uniq(lines).join(' ')} S`),
    left,
    top,
  };
}

/** A page for each page of each row, with room for its bleed and crop marks. */
export function addOneUp(writer: PageWriter, piece: Piece, rows: PaintedRow[]): void {
  const sheet = bleedBox(piece, piece.bleed + 2 * MARK_GAP + MARK_LENGTH);
  const places = placesOn(sheet, piece, { across: 1, down: 1, turned: false });
  const { boxes, marks, left, top } = frameOf(writer, sheet, places, piece.bleed);
  const open = writer.content(`${moveTo(left, top)} ${clipTo(bleedBox(piece, piece.bleed))}`);
  for (const page of rows.flat()) writer.addPage(sheet, [marks, open, page], boxes);
}

/** The sheet is turned over from left to right, so a back mirrors its front's place and turn. */
function position(sheet: Size, place: Box, turned: boolean, isBack: boolean): string {
  const x = isBack ? sheet.width - place.x - place.width : place.x;
  if (!turned) return moveTo(x, place.y);
  return isBack
    ? `0 -1 1 0 ${numbers(x, place.y + place.height)} cm`
    : `0 1 -1 0 ${numbers(x + place.width, place.y)} cm`;
}

export function requireGrid(piece: Piece, name: PressSheet): Grid {
  const grid = gridFor(piece, name);
  if (grid.across * grid.down > 0) return grid;
  throw new Refusal('invalid', `This piece is too large for ${name}. Choose a larger sheet`);
}

/**
 * Rows run down through the pile, place by place, so that the cut piles stack up in order.
 * With `repeat`, the first row fills the sheet.
 */
export function addImposed(
  writer: PageWriter,
  piece: Piece,
  rows: PaintedRow[],
  { name, repeat }: { name: PressSheet; repeat: boolean },
): void {
  const [sheet, grid] = [PRESS_SHEETS[name], requireGrid(piece, name)];
  const places = placesOn(sheet, piece, grid);
  const { boxes, marks, left, top } = frameOf(writer, sheet, places, piece.bleed);
  const clip = clipTo(bleedBox(piece, piece.bleed));
  const close = writer.content('Q');
  const depth = Math.ceil(rows.length / places.length);
  const pages = rows[0]?.length ?? 0;
  // An odd last page gets a blank back, or the next row's front would print there.
  const sides = pages === 1 ? 1 : pages + (pages % 2);
  const leaves = Math.ceil(sides / 2);

  for (const level of range(depth)) {
    for (const side of range(sides)) {
      const isBack = side % 2 === 1;
      const pieces = places.flatMap((place, index) => {
        const page = rows[repeat ? 0 : index * depth + level]?.[side];
        const open = `q ${position(sheet, place, grid.turned, isBack)} ${clip}`;
        return page ? [writer.sharedContent(open), page, close] : [];
      });
      const number = level * leaves + Math.floor(side / 2) + 1;
      const words = `Sheet ${number} of ${depth * leaves}, ${isBack ? 'back' : 'front'}`;
      const at = { x: left + MARK_GAP, y: top - piece.bleed - MARK_GAP, size: LABEL_SIZE };
      const label = writer.content(`0 0 0 1 k ${showLine(writer, setLine(words), at)}`);
      writer.addPage(sheet, [marks, label, ...pieces], boxes);
    }
  }
}
