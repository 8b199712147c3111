import type { TemplateElement } from '../../../../../domain/templates/element';
import type { Bound } from '../../../../common/hooks/useFields';
import type { Editor } from '../../hooks/useEditor';
import { changeElement } from '../../services/designEdits';

export interface Inspected<Element> {
  editor: Editor;
  element: Element;
}

/** Binds a control to one property of an element. */
export function property<Element extends TemplateElement, Name extends keyof Element & string>(
  { editor, element }: Inspected<Element>,
  name: Name,
): Bound<Element[Name]> {
  return {
    value: element[name],
    onChange(value) {
      const changes: Partial<Element> = {};
      changes[name] = value;
      editor.edit(changeElement(element, changes), `${element.id} ${name}`);
    },
  };
}
