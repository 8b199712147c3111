import { layOut } from '../../../../artwork/layOut';
import { layOutElement } from '../../../../artwork/layOutElement';
import { rectangle } from '../../../../artwork/paths';
import type { ArtworkInputs, Box, Layout, Mark, PathStep, Values } from '../../../../artwork/types';
import { readValues } from '../../../../artwork/values';
import type { TemplateElement } from '../../../../domain/templates/element';
import type { DesignPage, TemplateDesign } from '../../../../domain/templates/template';

function inGrey(black: number, steps: PathStep[]): Mark {
  const fill = { id: 'stand-in', name: 'Grey', spot: null };
  return { kind: 'path', steps, fill: { ...fill, cmyk: [0, 0, 0, black] }, stroke: null };
}

/** Shows where a photo, or a QR code that has no content yet, will go. */
function standIn(element: TemplateElement): Mark[] {
  if (element.type !== 'image' && element.type !== 'qr') return [];
  const unit = Math.min(element.width, element.height) / 16;
  const at = (across: number, down: number): [number, number] => [
    element.x + element.width / 2 + across * unit,
    element.y + element.height / 2 + down * unit,
  ];
  const square = (across: number, down: number, side: number): Box => {
    const [x, y] = at(across, down);
    return { x, y, width: side * unit, height: side * unit };
  };
  const ridge = [at(-1.5, -1.5), at(1, 1.5), at(2.5, 0), at(5, 3.5)];
  const emblem: PathStep[] =
    element.type === 'qr'
      ? [square(-5, -5, 4), square(1, -5, 4), square(-5, 1, 4)].flatMap(box => rectangle(box))
      : [
          ['M', ...at(-5, 3.5)],
          ...ridge.map((point): PathStep => ['L', ...point]),
          ['Z'],
          ...rectangle(square(1.5, -4, 2.2), Infinity),
        ];
  return [inGrey(11, rectangle(element)), inGrey(32, emblem)];
}

export interface Sketch {
  /** Of the one page. */
  layout: Layout;
  /** What is wrong with these values, by element id. */
  problems: ReadonlyMap<string, string>;
}

export type Sketcher = (design: TemplateDesign, page: DesignPage) => Sketch;

/** Draws pages as they are edited. Each element's result is kept, so a drag lays out only one. */
export function sketcherFor(inputs: ArtworkInputs, values: Values): Sketcher {
  const { printed } = readValues(inputs, values);
  const kept = new WeakMap<TemplateElement, { marks: Mark[]; problem?: string }>();

  return (design, page) => {
    const problems = new Map<string, string>();
    const marks = page.elements.flatMap(element => {
      let drawn = kept.get(element);
      if (!drawn) {
        const laidOut = layOutElement(element, inputs, printed);
        const problem = laidOut.problems[0]?.message;
        drawn = { marks: laidOut.mark ? [laidOut.mark] : standIn(element), problem };
        kept.set(element, drawn);
      }
      if (drawn.problem) problems.set(element.id, drawn.problem);
      return drawn.marks;
    });
    const template = { ...design, fields: [], pages: [{ ...page, elements: [] }] };
    const bare = layOut({ ...inputs, template }, {});
    const pages = bare.pages.map(ground => ({ ...ground, marks: [...ground.marks, ...marks] }));
    return { layout: { ...bare, pages }, problems };
  };
}
