import { SHAPE_NAMES, type TemplateElement } from '../../../../domain/templates/element';
import { keysIn, type TemplateField } from '../../../../domain/templates/field';
import { tokenOf } from './designEdits';

export const ELEMENT_KINDS = {
  text: 'Text',
  image: 'Image',
  photo: 'Photo',
  logo: 'Logo',
  shape: 'Shape',
  qr: 'QR code',
} as const;
export type ElementKind = keyof typeof ELEMENT_KINDS;

/** A photo is an image that the orderer supplies. */
export function kindOf(element: TemplateElement): ElementKind {
  return element.type === 'image' && element.source.kind === 'field' ? 'photo' : element.type;
}

export function elementName(element: TemplateElement, fields: TemplateField[]): string {
  const labelOf = (key: string): string => fields.find(field => field.key === key)?.label ?? key;
  switch (element.type) {
    case 'text': {
      const named = keysIn(element.text).reduce(
        (text, key) => text.split(tokenOf({ key })).join(labelOf(key)),
        element.text,
      );
      return named.trim().replace(/\n+/g, ' / ') || 'Empty text';
    }
    case 'image':
      return element.source.kind === 'field' ? labelOf(element.source.key) : ELEMENT_KINDS.image;
    case 'shape':
      return SHAPE_NAMES[element.shape];
    default:
      return ELEMENT_KINDS[element.type];
  }
}
