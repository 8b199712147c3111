import { useState } from 'react';
import { LIMITS } from '../../../../domain/limits';
import { elementsOf } from '../../../../domain/templates/artworkSource';
import type { PdfPage } from '../../../../domain/templates/contracts';
import type { TemplateElement } from '../../../../domain/templates/element';
import type { TemplateField } from '../../../../domain/templates/field';
import {
  designOf,
  type ImageAsset,
  type StoredBrandKit,
  type Template,
} from '../../../../domain/templates/stored';
import type { DesignPage, TemplateDesign } from '../../../../domain/templates/template';
import { blankPage, changePage, putField, type DesignEdit } from '../services/designEdits';
import { historyFrom, redone, undone, withStep } from '../services/history';

export type EditorTab = 'element' | 'layers' | 'fields' | 'setup';

export interface WaitingPdf {
  pdf: PdfPage[];
  pageIndex: number;
}

export interface Editor {
  templateId: string;
  kit: StoredBrandKit;
  design: TemplateDesign;
  /** Successive edits with the same `topic` are one step to undo. */
  edit: (change: DesignEdit, topic?: string) => void;
  /** Starts again from a template, with nothing to undo. */
  reopen: (template: Template) => void;
  undo: (() => void) | null;
  redo: (() => void) | null;
  /** Every image that the design has used since it was opened, so that undo can bring it back. */
  images: ImageAsset[];
  addImages: (images: ImageAsset[]) => void;
  page: DesignPage;
  pageIndex: number;
  showPage: (pageIndex: number) => void;
  selected: TemplateElement | null;
  /** Also turns to the element's page. */
  select: (elementId: string | null) => void;
  isLocked: (element: TemplateElement) => boolean;
  /** Puts an element on top of the page, with the field that it shows, and selects it. */
  add: (element: TemplateElement, field?: TemplateField) => void;
  tab: EditorTab;
  showTab: (tab: EditorTab) => void;
  /** An uploaded PDF that needs a decision. It is held here, since the upload may outlast its panel. */
  waitingPdf: WaitingPdf | null;
  setWaitingPdf: (waiting: WaitingPdf | null) => void;
  /** Why the last thing asked for was not done. */
  notice: string | null;
  showNotice: (notice: string | null) => void;
}

export function useEditor(template: Template, kit: StoredBrandKit): Editor {
  const [history, setHistory] = useState(() => historyFrom(designOf(template)));
  const [images, setImages] = useState(template.images);
  const [wantedPage, showPage] = useState(0);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [tab, showTab] = useState<EditorTab>('layers');
  const [waitingPdf, setWaitingPdf] = useState<WaitingPdf | null>(null);
  const [notice, showNotice] = useState<string | null>(null);

  const design = history.present;
  const pageIndex = Math.min(wantedPage, design.pages.length - 1);
  const page = design.pages[pageIndex] ?? blankPage([]);
  const edit: Editor['edit'] = (change, topic) =>
    setHistory(now => withStep(now, change(now.present), topic ?? null));

  return {
    templateId: template.id,
    kit,
    design,
    edit,
    reopen(latest) {
      setHistory(historyFrom(designOf(latest)));
      setImages(latest.images);
    },
    undo: history.past.length > 0 ? () => setHistory(undone) : null,
    redo: history.future.length > 0 ? () => setHistory(redone) : null,
    images,
    addImages: added => setImages(known => [...known, ...added]),
    page,
    pageIndex,
    showPage,
    selected: page.elements.find(element => element.id === selectedId) ?? null,
    select(id) {
      const home = design.pages.findIndex(each => each.elements.some(element => element.id === id));
      if (home >= 0) showPage(home);
      setSelectedId(id);
    },
    isLocked: element => design.lockedElements.includes(element.id),
    add(element, field) {
      if (elementsOf(design).length >= LIMITS.templateElements) {
        return showNotice(`A template has at most ${LIMITS.templateElements} elements`);
      }
      const place = changePage(pageIndex, ({ elements }) => ({ elements: [...elements, element] }));
      edit(now => place(field ? putField(field)(now) : now));
      setSelectedId(element.id);
      showTab('element');
      showNotice(null);
    },
    tab,
    showTab,
    waitingPdf,
    setWaitingPdf,
    notice,
    showNotice,
  };
}
