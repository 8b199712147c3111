import type { TemplateElement } from '../domain/templates/element';
import { fieldKeysOf } from '../domain/templates/template';
import { layOutElement, type ElementLayout } from './layOutElement';
import { bleedBox } from './paths';
import type { ArtworkInputs, Layout, Mark, Values } from './types';
import { readValues } from './values';

/** Each element's last result, so that a keystroke lays out only what uses its field. */
const latest = new WeakMap<
  TemplateElement,
  ElementLayout & { inputs: ArtworkInputs; used: string }
>();

/** The one layout behind proof and print file. Its `problems` are the preflight. */
export function layOut(inputs: ArtworkInputs, values: Values): Layout {
  const { trim, bleed } = inputs.template;
  const { printed, problems } = readValues(inputs, values);

  function marksOf(element: TemplateElement): Mark[] {
    const used = JSON.stringify(fieldKeysOf(element).map(key => printed.get(key)));
    let result = latest.get(element);
    if (result?.inputs !== inputs || result.used !== used) {
      result = { ...layOutElement(element, inputs, printed), inputs, used };
      latest.set(element, result);
    }
    problems.push(...result.problems);
    return result.mark ? [result.mark] : [];
  }

  const pages = inputs.template.pages.map(({ name, background, elements }) => {
    const ground: TemplateElement[] =
      background?.kind === 'image'
        ? [
            {
              id: 'background',
              type: 'image',
              ...bleedBox(trim, bleed),
              source: { kind: 'file', fileId: background.fileId },
            },
          ]
        : [];
    return { name, background, marks: [...ground, ...elements].flatMap(marksOf) };
  });
  return { width: trim.width, height: trim.height, bleed, pages, problems };
}
