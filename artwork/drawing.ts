import { screenColour } from '../domain/templates/swatches';
import { glyphOutline } from './glyphOutline';
import type { Layout, Mark } from './types';

export type Primitive =
  | { kind: 'path'; d: string; fill: string; stroke?: string; strokeWidth?: number }
  | Extract<Mark, { kind: 'image' }>;

const drawn = new WeakMap<Mark, Primitive>();

export function previewOf(page: Extract<Mark, { kind: 'pdf' }>): Extract<Mark, { kind: 'image' }> {
  return { kind: 'image', fileId: page.previewFileId, box: page.box, clip: page.clip };
}

function primitiveOf(mark: Mark): Primitive {
  if (mark.kind === 'pdf') return previewOf(mark);
  if (mark.kind === 'image') return mark;
  if (mark.kind === 'path') {
    const outline = mark.stroke && {
      stroke: screenColour(mark.stroke.swatch),
      strokeWidth: mark.stroke.width,
    };
    return {
      kind: 'path',
      d: mark.steps.flat().join(' '),
      fill: mark.fill ? screenColour(mark.fill) : 'none',
      ...outline,
    };
  }
  const {
    face: { font },
    size,
    lines,
  } = mark;
  const scale = size / font.unitsPerEm;
  const outlines = lines.flatMap(line =>
    line.glyphs.map(({ id, x, y }) => {
      const glyph = font.getGlyph(id);
      const origin = `M${(line.x + x * size).toFixed(3)} ${(line.y - y * size).toFixed(3)}`;
      return glyph ? origin + glyphOutline(glyph, scale) : '';
    }),
  );
  return { kind: 'path', d: outlines.join(''), fill: screenColour(mark.swatch) };
}

/** Bottom layer first. An unchanged element gives the same object, so a view can skip it. */
export function drawPage(layout: Layout, pageIndex: number): Primitive[] {
  return (layout.pages[pageIndex]?.marks ?? []).map(mark => {
    const primitive = drawn.get(mark) ?? primitiveOf(mark);
    drawn.set(mark, primitive);
    return primitive;
  });
}
