import { fieldKeysOf } from '../domain/templates/template';
import { layOutBackground } from './background';
import { layOutElement, type ElementLayout } from './layOutElement';
import type { ArtworkInputs, Layout, Mark, Values } from './types';
import { readValues } from './values';

/** Each element's last result, so that a keystroke lays out only what uses its field. */
const latest = new WeakMap<
  object,
  ElementLayout & { inputs: ArtworkInputs; keys: string[]; used: (string | undefined)[] }
>();

/** The one layout behind proof and print file. Its `problems` are the preflight. */
export function layOut(inputs: ArtworkInputs, values: Values): Layout {
  const { trim, bleed } = inputs.template;
  const { printed, problems } = readValues(inputs, values);

  function markOf(part: object, keysOf: () => string[], work: () => ElementLayout): Mark | null {
    let result = latest.get(part);
    const keys = result?.keys ?? keysOf();
    const used = keys.map(key => printed.get(key));
    if (result?.inputs !== inputs || result.used.some((value, index) => value !== used[index])) {
      const { mark, problems: found } = work();
      if (mark) mark.fixed = used.length === 0;
      result = { mark, problems: found, inputs, keys, used };
      latest.set(part, result);
    }
    problems.push(...result.problems);
    return result.mark;
  }

  const pages = inputs.template.pages.map(({ name, background, elements }) => {
    const marks = [
      background &&
        markOf(
          background,
          () => [],
          () => layOutBackground(background, inputs),
        ),
      ...elements.map(element =>
        markOf(
          element,
          () => fieldKeysOf(element),
          () => layOutElement(element, inputs, printed),
        ),
      ),
    ];
    return { name, marks: marks.filter(mark => mark !== null) };
  });
  return { width: trim.width, height: trim.height, bleed, pages, problems };
}
