import { PDFName, PDFNumber, type PDFPage } from '@cantoo/pdf-lib';
import type { Box, Size } from '../../../../artwork/types';

type Edges = [left: number, bottom: number, right: number, top: number];

/** A page's trim with the same bleed all round, in points and the way up that it is shown. */
export interface ArtArea extends Size {
  trim: Size;
  bleed: number;
  /** In the page's own coordinates. */
  edges: Edges;
  /** Turns those upright, and maps them on to the unit square as an image is. */
  matrix: number[];
}

function edgesOf({ x, y, width, height }: Box): Edges {
  const [right, top] = [x + width, y + height];
  return [Math.min(x, right), Math.min(y, top), Math.max(x, right), Math.max(y, top)];
}

function overlap(...boxes: Box[]): Edges {
  return boxes
    .map(edgesOf)
    .reduce((a, b) => [
      Math.max(a[0], b[0]),
      Math.max(a[1], b[1]),
      Math.min(a[2], b[2]),
      Math.min(a[3], b[3]),
    ]);
}

function uprightMatrix([left, bottom, right, top]: Edges, quarterTurns: number): number[] {
  const [across, up] = [1 / (right - left), 1 / (top - bottom)];
  if (quarterTurns === 1) return [0, -across, up, 0, -bottom * up, right * across];
  if (quarterTurns === 2) return [-across, 0, 0, -up, right * across, top * up];
  if (quarterTurns === 3) return [0, across, -up, 0, top * up, -left * across];
  return [across, 0, 0, up, -left * across, -bottom * up];
}

export function artAreaOf(page: PDFPage): ArtArea {
  const paper = page.getMediaBox();
  const trim = overlap(paper, page.getTrimBox());
  const outer = overlap(paper, page.getBleedBox());
  const margins = [trim[0] - outer[0], trim[1] - outer[1], outer[2] - trim[2], outer[3] - trim[3]];
  const bleed = Math.max(0, Math.min(...margins));
  const edges: Edges = [trim[0] - bleed, trim[1] - bleed, trim[2] + bleed, trim[3] + bleed];

  const unit = page.node.lookupMaybe(PDFName.of('UserUnit'), PDFNumber)?.asNumber() ?? 1;
  const quarterTurns = Math.round(page.getRotation().angle / 90) & 3;
  const sizeOf = ([left, bottom, right, top]: Edges): Size => {
    const [width, height] = [(right - left) * unit, (top - bottom) * unit];
    return quarterTurns % 2 ? { width: height, height: width } : { width, height };
  };
  const matrix = uprightMatrix(edges, quarterTurns);
  return { ...sizeOf(edges), trim: sizeOf(trim), bleed: bleed * unit, edges, matrix };
}
