import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import type { InputOf } from '../../../../domain/calls/contract';
import type { Refusal } from '../../../../domain/calls/refusal';
import {
  publishTemplateCall,
  saveTemplateCall,
  type SavedTemplate,
} from '../../../../domain/templates/contracts';
import { designOf, type Template } from '../../../../domain/templates/stored';
import { templateSchema } from '../../../../domain/templates/template';
import { useCall } from '../../../common/hooks/useCall';
import { announce } from '../../../common/ui';
import type { Editor } from './useEditor';

type Input = InputOf<typeof saveTemplateCall>;

export interface Saving {
  dirty: boolean;
  saveDraft: () => void;
  publish: () => void;
  pending: 'draft' | 'publish' | null;
  problem: Pick<Refusal, 'code' | 'message'> | null;
  clearProblem: () => void;
}

export function useSaving(template: Template, editor: Editor, onPublished: () => void): Saving {
  const { design } = editor;
  const stored = { version: template.version, design: designOf(template) as Input['design'] };
  const [saved, setSaved] = useState(stored);
  const [problem, setProblem] = useState<Saving['problem']>(null);
  const remember = ({ version }: SavedTemplate, sent: Input): void =>
    setSaved({ version, design: sent.design });

  const draft = useCall(saveTemplateCall, {
    onRefused: setProblem,
    onDone(result, sent) {
      remember(result, sent);
      announce('Draft saved');
    },
  });
  const publishing = useCall(publishTemplateCall, {
    onRefused: setProblem,
    onDone(result, sent) {
      remember(result, sent);
      announce(`Version ${result.publishedNumber} published`);
      onPublished();
    },
  });

  const dirty = !isEqual(design, saved.design);
  const pending = draft.pending ? 'draft' : publishing.pending ? 'publish' : null;
  // With nothing to lose, the editor takes up a save made elsewhere, or one whose answer was lost.
  const isBehind = !pending && stored.version > saved.version;
  if (isBehind && (!dirty || isEqual(design, stored.design))) {
    setProblem(null);
    setSaved(stored);
    editor.reopen(template);
  }

  const sendWith = (send: (input: Input) => void): void => {
    const [issue] = templateSchema.safeParse(design).error?.issues ?? [];
    setProblem(issue ? { code: 'invalid', message: issue.message } : null);
    if (!issue) send({ target: { id: template.id, version: saved.version }, design });
  };
  return {
    dirty,
    saveDraft: () => sendWith(draft.send),
    publish: () => sendWith(publishing.send),
    pending,
    problem,
    clearProblem: () => setProblem(null),
  };
}
