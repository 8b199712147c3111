import { colord } from 'colord';
import zip from 'lodash/zip';
import type { Box } from '../../../../artwork/types';
import type { Weight } from '../../fonts/defaultFonts';
import { moveTo, type PageWriter } from '../PageWriter';
import { numbers } from '../PdfFile';
import { setLines, showLine } from './text';

/** A slice of a page that is never split. Its operators measure from its own top left corner. */
export interface Strip {
  height: number;
  operators: string;
}

export interface Column {
  x: number;
  width: number;
  align?: 'left' | 'right';
}

export const COLOURS = { ink: '#16181d', quiet: '#565d69', rule: '#d5d7dc' };

const STYLES = {
  title: { size: 20, leading: 26, weight: 'Bold', colour: COLOURS.ink },
  heading: { size: 12, leading: 17, weight: 'Bold', colour: COLOURS.ink },
  reference: { size: 12, leading: 17, weight: 'Regular', colour: COLOURS.quiet },
  body: { size: 9.5, leading: 14, weight: 'Regular', colour: COLOURS.ink },
  quiet: { size: 8.5, leading: 14, weight: 'Regular', colour: COLOURS.quiet },
  label: { size: 8, leading: 14, weight: 'Bold', colour: COLOURS.quiet },
} satisfies Record<string, { size: number; leading: number; weight: Weight; colour: string }>;
export type TextStyle = keyof typeof STYLES;

/** Half of a capital's height, in ems. */
const HALF_CAPITAL = 0.36;

/** These documents are for screens and office printers, so they are in RGB. */
function rgb(colour: string): string {
  const { r, g, b } = colord(colour).toRgb();
  return numbers(r / 255, g / 255, b / 255);
}

const outlineOf = ({ x, y, width, height }: Box): string => `${numbers(x, y, width, height)} re`;

export const filled = (boxes: Box[], colour: string): string =>
  `${rgb(colour)} rg ${boxes.map(outlineOf).join(' ')} f`;
export const framed = (box: Box, colour: string): string =>
  `${rgb(colour)} RG 0.75 w ${outlineOf(box)} S`;
export const gap = (height: number): Strip => ({ height, operators: '' });

export function rule({ x, width }: Column, colour = COLOURS.rule, height = 0.5): Strip {
  return { height, operators: filled([{ x, y: 0, width, height }], colour) };
}

export function stacked(strips: Strip[]): Strip {
  const all = strips.map(({ height, operators }) => `${operators} ${moveTo(0, height)}`);
  const height = strips.reduce((sum, strip) => sum + strip.height, 0);
  return { height, operators: `q ${all.join('\n')} Q` };
}

/** Joins columns line by line, so that a page can end between any two lines. */
export function abreast(columns: Strip[][]): Strip[] {
  return zip(...columns).map(strips => ({
    height: Math.max(...strips.map(strip => strip?.height ?? 0)),
    operators: strips.map(strip => strip?.operators ?? '').join(' '),
  }));
}

/** Draws strips for the text area of one file's pages. */
export class Pen {
  readonly across: Column;

  constructor(
    readonly writer: PageWriter,
    readonly width: number,
  ) {
    this.across = { x: 0, width };
  }

  lines(text: string, style: TextStyle, column = this.across): Strip[] {
    const { size, leading, weight, colour } = STYLES[style];
    return setLines(text, weight, column.width / size).map(line => {
      const x = column.x + (column.align === 'right' ? column.width - line.width * size : 0);
      const shown = showLine(this.writer, line, { x, y: leading / 2 + size * HALF_CAPITAL, size });
      return { height: leading, operators: `${rgb(colour)} rg ${shown}` };
    });
  }

  /** Divides the width in proportion to each part's `share`. */
  columns<Part extends { share: number }>(parts: Part[], gutter: number): (Part & Column)[] {
    const shares = parts.reduce((sum, part) => sum + part.share, 0);
    const unit = (this.width - gutter * (parts.length - 1)) / shares;
    let next = 0;
    return parts.map(part => {
      const column = { ...part, x: next, width: part.share * unit };
      next += column.width + gutter;
      return column;
    });
  }
}
