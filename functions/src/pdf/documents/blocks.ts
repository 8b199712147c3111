import chunk from 'lodash/chunk';
import { previewOf } from '../../../../artwork/drawing';
import type { Layout } from '../../../../artwork/types';
import { clipTo, moveTo } from '../PageWriter';
import { abreast, COLOURS, framed, gap, rule, stacked } from './Pen';
import type { Column, Pen, Strip } from './Pen';
import type { Block, DocumentCell } from './types';

/** Strips that stay on one page, if one page can hold them. */
export interface Group {
  strips: Strip[];
  /** Repeated at the top of a page that this group opens or runs on to. */
  headings?: Strip[];
  keepWithNext?: boolean;
}

type BlockOf<Kind> = Extract<Block, { kind: Kind }>;

const SPACE_ABOVE = 18;
const CELL_PADDING = 5;
const GUTTER = 12;
const TOTALS_WIDTH = 260;
const PROOF_HEIGHT = 230;
/** Up to this many lines, columns are drawn one after another, and so copy out in that order. */
const SHORT = 12;

function sideBySide(columns: Strip[][]): Strip[] {
  const isShort = columns.every(strips => strips.length <= SHORT);
  return abreast(isShort ? columns.map(strips => [stacked(strips)]) : columns);
}

function panels(pen: Pen, block: BlockOf<'panels'>): Strip[] {
  const shared = block.panels.map(panel => ({ ...panel, share: 1 }));
  return sideBySide(
    pen
      .columns(shared, 2 * GUTTER)
      .map(panel => [
        ...pen.lines(panel.label, 'label', panel),
        ...pen.lines(panel.lines.filter(Boolean).join('\n'), 'body', panel),
      ]),
  );
}

function cell(pen: Pen, content: DocumentCell, column: Column): Strip[] {
  if (typeof content === 'string') return pen.lines(content, 'body', column);
  if ('tickBox' in content) {
    const x = column.x + (column.align === 'right' ? column.width - 11 : 1);
    return [{ height: 14, operators: framed({ x, y: 2, width: 10, height: 10 }, COLOURS.ink) }];
  }
  const detail = content.detail ? pen.lines(content.detail, 'quiet', column) : [];
  return [...pen.lines(content.text, 'body', column), ...detail];
}

function table(pen: Pen, block: BlockOf<'table'>): Group[] {
  const columns = pen.columns(block.columns, GUTTER);
  const headings = [
    ...sideBySide(columns.map(column => pen.lines(column.heading, 'label', column))),
    gap(3),
    rule(pen.across, COLOURS.ink, 0.75),
  ];
  const rows = block.rows.map(row => ({
    headings,
    strips: [
      gap(CELL_PADDING),
      ...sideBySide(columns.map((column, index) => cell(pen, row[index] ?? '', column))),
      gap(CELL_PADDING),
      rule(pen.across),
    ],
  }));
  return [{ strips: headings, keepWithNext: true }, ...rows];
}

function totals(pen: Pen, { rows }: BlockOf<'totals'>): Strip[] {
  const area = { x: pen.width - TOTALS_WIDTH, width: TOTALS_WIDTH };
  const half = (TOTALS_WIDTH - GUTTER) / 2;
  return rows.flatMap(({ label, value, strong }, index) => {
    const style = strong ? 'heading' : 'body';
    const line = sideBySide([
      pen.lines(label, style, { x: area.x, width: half }),
      pen.lines(value, style, { x: pen.width - half, width: half, align: 'right' }),
    ]);
    return [...(strong && index > 0 ? [gap(3), rule(area), gap(6)] : []), ...line, gap(3)];
  });
}

/** Its pages, trimmed, two abreast and never enlarged. */
async function proof(pen: Pen, { width, height, pages }: Layout): Promise<Group[]> {
  const room = (pen.width - GUTTER) / Math.min(2, pages.length);
  const scale = Math.min(1, room / width, PROOF_HEIGHT / height);
  const drawn: Strip[][] = [];
  for (const [index, { name, marks }] of pages.entries()) {
    const x = (index % 2) * (room + GUTTER);
    const box = { x, y: 0, width: width * scale, height: height * scale };
    const artwork = await pen.writer.paint(
      marks.map(mark => (mark.kind === 'pdf' ? previewOf(mark) : mark)),
      scale,
    );
    const zoom = `${scale.toFixed(6)} 0 0 ${scale.toFixed(6)} 0 0 cm`;
    const operators = `q ${clipTo(box)} ${moveTo(x, 0)} ${zoom} ${artwork} Q ${framed(box, COLOURS.rule)}`;
    const caption = pen.lines(name, 'quiet', { x, width: room });
    drawn.push([{ height: box.height, operators }, gap(3), ...caption, gap(6)]);
  }
  return chunk(drawn, 2).map(pair => ({ strips: sideBySide(pair) }));
}

async function groupsOf(pen: Pen, block: Block): Promise<Group[]> {
  switch (block.kind) {
    case 'heading':
      return [{ strips: pen.lines(block.text, 'heading'), keepWithNext: true }];
    case 'paragraph':
      return [{ strips: pen.lines(block.text, 'body') }];
    case 'panels':
      return [{ strips: panels(pen, block) }];
    case 'table':
      return table(pen, block);
    case 'totals':
      return [{ strips: totals(pen, block) }];
    case 'proof':
      return proof(pen, block.layout);
  }
}

export async function drawBlocks(pen: Pen, blocks: Block[]): Promise<Group[]> {
  const drawn: Group[][] = [];
  for (const [index, block] of blocks.entries()) {
    const space = blocks[index - 1]?.kind === 'heading' ? SPACE_ABOVE / 3 : SPACE_ABOVE;
    drawn.push([{ strips: [gap(space)] }], await groupsOf(pen, block));
  }
  return drawn.flat();
}
