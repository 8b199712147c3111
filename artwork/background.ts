import type { TemplateDesign } from '../domain/templates/template';
import { layOutElement, type ElementLayout } from './layOutElement';
import { bleedBox } from './paths';
import type { ArtworkInputs, Size } from './types';

type Background = TemplateDesign['pages'][number]['background'];

/** Design tools round page sizes, to a whole point at worst. */
const TOLERANCE = 1;
/** Room for bleed and printer's marks around a page: an inch and a half. */
const USUAL_SURROUND = 108;

const covers = (art: Size, area: Size): boolean =>
  art.width > area.width - TOLERANCE && art.height > area.height - TOLERANCE;

/** An image fills the bleed. A PDF is centred at its own size, and never stretched. */
export function layOutBackground(
  background: NonNullable<Background>,
  inputs: ArtworkInputs,
): ElementLayout {
  const { trim, bleed } = inputs.template;
  const clip = bleedBox(trim, bleed);
  if (background.kind === 'image') {
    const source = { kind: 'file', fileId: background.fileId } as const;
    return layOutElement({ id: 'background', type: 'image', ...clip, source }, inputs, new Map());
  }
  const { width, height, ...page } = background;
  const box = { x: (trim.width - width) / 2, y: (trim.height - height) / 2, width, height };
  const tooSmall = { fieldKey: null, message: 'This PDF does not cover the page' };
  return { mark: { ...page, box, clip }, problems: covers(box, trim) ? [] : [tooSmall] };
}

/** What a designer should know of a PDF's size, but may have meant. */
export function backgroundCautions(
  { trim, bleed }: Pick<TemplateDesign, 'trim' | 'bleed'>,
  background: Background,
): string[] {
  if (background?.kind !== 'pdf' || !covers(background, trim)) return [];
  if (!covers(background, bleedBox(trim, bleed)))
    return ['This PDF stops short of the bleed, so trimming may leave a white edge'];
  return covers(bleedBox(trim, bleed + USUAL_SURROUND / 2), background)
    ? []
    : ['This PDF is larger than the page, so only its middle prints'];
}
