import camelCase from 'lodash/camelCase';
import xor from 'lodash/xor';
import { elementsOf } from '../../../../domain/templates/artworkSource';
import type { TemplateElement } from '../../../../domain/templates/element';
import { keysIn, type TemplateField } from '../../../../domain/templates/field';
import {
  fieldKeysOf,
  type DesignPage,
  type TemplateDesign,
} from '../../../../domain/templates/template';
import { toPoints, type Trim } from '../../../../domain/templates/trim';

export type DesignEdit = (design: TemplateDesign) => TemplateDesign;
export type ElementOf<Type extends TemplateElement['type']> = Extract<
  TemplateElement,
  { type: Type }
>;

export const tokenOf = (field: Pick<TemplateField, 'key'>): string => `{{${field.key}}}`;

function firstFree(nameAt: (attempt: number) => string, taken: string[]): string {
  for (let attempt = 1; ; attempt++) {
    if (!taken.includes(nameAt(attempt))) return nameAt(attempt);
  }
}

export function freeName(name: string, taken: string[]): string {
  return firstFree(attempt => (attempt === 1 ? name : `${name} ${attempt}`), taken);
}

/** Admins see a key inside wording, so it is made from the label. */
export function fieldKeyFor(label: string, { fields }: TemplateDesign): string {
  const stem = camelCase(label).replace(/\W/g, '').slice(0, 40) || 'field';
  const taken = [
    ...fields.map(field => field.key),
    ...Object.getOwnPropertyNames(Object.prototype),
  ];
  return firstFree(attempt => (attempt === 1 ? stem : `${stem}${attempt}`), taken);
}

const numberedName = (pageIndex: number): string => `Page ${pageIndex + 1}`;

export function blankPage(pages: DesignPage[]): DesignPage {
  const name = ['Front', 'Back'][pages.length] ?? numberedName(pages.length);
  const taken = pages.map(page => page.name);
  return { name: freeName(name, taken), background: null, elements: [] };
}

export function blankDesign(name: string, trim: Trim): TemplateDesign {
  const margin = toPoints(trim.unit === 'mm' ? 3 : 0.125, trim.unit);
  const empty = { fields: [], lockedElements: [], sourceDataset: null };
  return { ...empty, name, trim, bleed: margin, safeMargin: margin, pages: [blankPage([])] };
}

/** Drops the locks and photo fields of elements that are gone. */
export function withPages(design: TemplateDesign, pages: DesignPage[]): TemplateDesign {
  const elements = elementsOf({ pages });
  const ids = new Set(elements.map(element => element.id));
  const placed = new Set(elements.flatMap(fieldKeysOf));
  const fields = design.fields.filter(field => field.type !== 'image' || placed.has(field.key));
  return {
    ...design,
    pages,
    fields: fields.length === design.fields.length ? design.fields : fields,
    lockedElements: design.lockedElements.filter(id => ids.has(id)),
  };
}

/** Puts pages in a new order. One that is named by its number takes its new number. */
export function arrangePages(pages: DesignPage[]): DesignEdit {
  return design => {
    const isNumbered = (page: DesignPage): boolean =>
      page.name === numberedName(design.pages.indexOf(page));
    return withPages(
      design,
      pages.map((page, index) =>
        isNumbered(page) ? { ...page, name: numberedName(index) } : page,
      ),
    );
  };
}

export function changePage(
  pageIndex: number,
  change: (page: DesignPage) => Partial<DesignPage>,
): DesignEdit {
  return design =>
    withPages(
      design,
      design.pages.map((page, index) =>
        index === pageIndex ? { ...page, ...change(page) } : page,
      ),
    );
}

function changeLayers(change: (elements: TemplateElement[]) => TemplateElement[]): DesignEdit {
  return design =>
    withPages(
      design,
      design.pages.map(page => ({ ...page, elements: change(page.elements) })),
    );
}

export function changeElement<Element extends TemplateElement>(
  { id }: Element,
  changes: Partial<Element>,
): DesignEdit {
  return changeLayers(all => all.map(each => (each.id === id ? { ...each, ...changes } : each)));
}

export function removeElement(id: string): DesignEdit {
  return changeLayers(elements => elements.filter(element => element.id !== id));
}

export function moved<T>(list: T[], from: number, by: number): T[] {
  const [item, to] = [list[from], from + by];
  if (item === undefined || to < 0 || to >= list.length) return list;
  const rest = list.filter((_, index) => index !== from);
  return [...rest.slice(0, to), item, ...rest.slice(to)];
}

/** `by` counts layers towards the top. */
export function restack(id: string, by: number): DesignEdit {
  const isIt = (element: TemplateElement): boolean => element.id === id;
  return changeLayers(elements => moved(elements, elements.findIndex(isIt), by));
}

export function toggleLock(id: string): DesignEdit {
  return design => ({ ...design, lockedElements: xor(design.lockedElements, [id]) });
}

export function putField(field: TemplateField): DesignEdit {
  return design => ({
    ...design,
    fields: design.fields.some(each => each.key === field.key)
      ? design.fields.map(each => (each.key === field.key ? field : each))
      : [...design.fields, field],
  });
}

function withoutField(element: TemplateElement, key: string): TemplateElement[] {
  if (!fieldKeysOf(element).includes(key)) return [element];
  // As when it is left empty, a line that holds no other field goes with it.
  const strip = (wording: string): string =>
    wording
      .split('\n')
      .filter(line => !keysIn(line).includes(key) || keysIn(line).some(other => other !== key))
      .map(line => line.split(tokenOf({ key })).join('').trim())
      .join('\n');

  if (element.type === 'text') {
    return strip(element.text) ? [{ ...element, text: strip(element.text) }] : [];
  }
  if (element.type !== 'qr') return [];
  const parts = Object.entries(element.content).map(([part, wording]) => [part, strip(wording)]);
  return [{ ...element, content: Object.fromEntries(parts) as typeof element.content }];
}

/** Also takes it out of every element, and removes those that held nothing else. */
export function removeField(key: string): DesignEdit {
  const clear = changeLayers(elements => elements.flatMap(element => withoutField(element, key)));
  return design => clear({ ...design, fields: design.fields.filter(field => field.key !== key) });
}
