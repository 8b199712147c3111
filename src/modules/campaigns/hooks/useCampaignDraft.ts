import { useMutation } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { parseOrRefuse, type Refusal } from '../../../../domain/calls/refusal';
import {
  campaignFieldsSchema,
  fieldsOf,
  type Campaign,
  type CampaignFields,
} from '../../../../domain/campaigns/campaign';
import { saveCampaignCall } from '../../../../domain/campaigns/contracts';
import type { EditTarget } from '../../../../domain/records';
import { callServer } from '../../../common/api/callServer';
import { newId } from '../../../common/utils/newId';

export interface CampaignDraft {
  id: string;
  fields: CampaignFields;
  change: (changed: Partial<CampaignFields>) => void;
  dirty: boolean;
  /** Saves any edits, and gives the version that holds them. */
  save: () => Promise<NonNullable<EditTarget>>;
  saving: boolean;
  refusal: Refusal | null;
}

export function useCampaignDraft(campaign: Campaign): CampaignDraft {
  const { id } = campaign;
  const live = { version: campaign.version, fields: fieldsOf(campaign) };
  const [base, setBase] = useState(live);
  const [{ fields, requestId }, setEdit] = useState({ fields: live.fields, requestId: '' });
  const dirty = !isEqual(fields, base.fields);
  const [sent, setSent] = useState<CampaignFields | null>(null);

  const { mutateAsync, isPending, error } = useMutation({
    async mutationFn() {
      const target = { id, version: base.version };
      if (!dirty) return target;
      const checked = parseOrRefuse(campaignFieldsSchema, fields);
      setSent(checked);
      const saved = await callServer(saveCampaignCall, { ...checked, target }, requestId);
      setBase({ version: saved.version, fields });
      return saved;
    },
  });

  // Follows a colleague's save while nothing here would be lost, and our own if its answer was.
  if (live.version > base.version && (!dirty || isEqual(live.fields, sent))) {
    setBase(live);
    if (!dirty) setEdit({ fields: live.fields, requestId });
  }

  return {
    id,
    fields,
    dirty,
    change(changed) {
      const next = newId();
      setEdit(edit => ({ fields: { ...edit.fields, ...changed }, requestId: next }));
    },
    save: mutateAsync,
    saving: isPending,
    refusal: dirty ? error : null,
  };
}
