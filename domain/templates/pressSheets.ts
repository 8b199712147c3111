import { toPoints, type LengthUnit } from './trim';

interface Size {
  width: number;
  height: number;
}

export interface Piece extends Size {
  bleed: number;
}

export const PRESS_SHEET_NAMES = ['Letter', 'Tabloid', '12 × 18 in', 'A4', 'A3', 'SRA3'] as const;
export type PressSheet = (typeof PRESS_SHEET_NAMES)[number];

function sheetOf(width: number, height: number, unit: LengthUnit): Size {
  return { width: toPoints(width, unit), height: toPoints(height, unit) };
}

/** Upright, in points. */
export const PRESS_SHEETS: Record<PressSheet, Size> = {
  Letter: sheetOf(8.5, 11, 'in'),
  Tabloid: sheetOf(11, 17, 'in'),
  '12 × 18 in': sheetOf(12, 18, 'in'),
  A4: sheetOf(210, 297, 'mm'),
  A3: sheetOf(297, 420, 'mm'),
  SRA3: sheetOf(320, 450, 'mm'),
};

/** From the sheet's edge to the nearest cut: a quarter of an inch. */
const LEAST_MARGIN = 18;
/** What a cut mark needs beyond the bleed. */
const MARK_ROOM = 9;

/** A block of pieces, each with its own bleed, in the middle of a sheet. */
export interface Grid {
  across: number;
  down: number;
  /** The pieces lie on their sides. */
  turned: boolean;
}

export function gridFor(piece: Piece, name: PressSheet): Grid {
  const sheet = PRESS_SHEETS[name];
  const border = Math.max(LEAST_MARGIN - piece.bleed, MARK_ROOM);
  const count = (room: number, side: number): number =>
    Math.floor((room - 2 * border) / (side + 2 * piece.bleed) + 1e-6);
  const grid = (width: number, height: number, turned: boolean): Grid => ({
    across: count(sheet.width, width),
    down: count(sheet.height, height),
    turned,
  });
  const upright = grid(piece.width, piece.height, false);
  const turned = grid(piece.height, piece.width, true);
  return turned.across * turned.down > upright.across * upright.down ? turned : upright;
}

/** 0 when the piece is too large for the sheet. */
export function piecesPerSheet(piece: Piece, sheet: PressSheet): number {
  const { across, down } = gridFor(piece, sheet);
  return across * down;
}
