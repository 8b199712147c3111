import { useEffect } from 'react';
import { Platform } from 'react-native';
import { changeElement, removeElement } from '../services/designEdits';
import { fineStep } from '../services/dragging';
import { copyOf } from '../services/newElements';
import type { Editor } from './useEditor';

const ARROWS = new Map<string, [across: number, down: number]>([
  ['ArrowLeft', [-1, 0]],
  ['ArrowRight', [1, 0]],
  ['ArrowUp', [0, -1]],
  ['ArrowDown', [0, 1]],
]);

function actionFor(event: KeyboardEvent, editor: Editor): (() => void) | null {
  const { key, shiftKey } = event;
  const command = event.ctrlKey || event.metaKey ? key.toLowerCase() : null;
  if (command === 'z') return shiftKey ? editor.redo : editor.undo;
  if (command === 'y') return editor.redo;

  const { selected, design, edit } = editor;
  if (!selected) return null;
  if (key === 'Escape') return () => editor.select(null);
  if (command === 'd') return () => editor.add(copyOf(editor, selected));
  if (command || event.altKey || editor.isLocked(selected)) return null;
  if (key === 'Delete' || key === 'Backspace') return () => edit(removeElement(selected.id));

  const arrow = ARROWS.get(key);
  if (!arrow) return null;
  const step = fineStep(design.trim.unit) * (shiftKey ? 20 : 2);
  const place = { x: selected.x + arrow[0] * step, y: selected.y + arrow[1] * step };
  return () => edit(changeElement(selected, place), `${selected.id} nudge`);
}

/** The editor's keys in a browser. They leave typing and dialogs alone. */
export function useShortcuts(editor: Editor): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const onKey = (event: KeyboardEvent): void => {
      const typing = event.target instanceof Element && event.target.matches('input, textarea');
      const action =
        typing || document.querySelector('[aria-modal]') ? null : actionFor(event, editor);
      if (!action) return;
      event.preventDefault();
      action();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [editor]);
}
