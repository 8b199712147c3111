import { screenColour } from '../domain/templates/swatches';
import { bleedBox } from './paths';
import type { Layout, Mark } from './types';

export type Primitive =
  | { kind: 'path'; d: string; fill: string; stroke?: string; strokeWidth?: number }
  | Extract<Mark, { kind: 'image' }>;

const drawn = new WeakMap<Mark, Primitive>();

function primitiveOf(mark: Mark): Primitive {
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
    line.glyphs.map(({ id, x, y }) =>
      font
        .getGlyph(id)
        ?.path.transform(scale, 0, 0, -scale, line.x + x * size, line.y - y * size)
        .toSVG(),
    ),
  );
  return { kind: 'path', d: outlines.join(''), fill: screenColour(mark.swatch) };
}

/** Bottom layer first. An unchanged element gives the same object, so a view can skip it. */
export function drawPage(layout: Layout, pageIndex: number): Primitive[] {
  const { marks = [], background } = layout.pages[pageIndex] ?? {};
  const primitives = marks.map(mark => {
    const primitive = drawn.get(mark) ?? primitiveOf(mark);
    drawn.set(mark, primitive);
    return primitive;
  });
  if (background?.kind !== 'pdf') return primitives;
  const box = bleedBox(layout, layout.bleed);
  return [{ kind: 'image', fileId: background.previewFileId, box, clip: box }, ...primitives];
}
