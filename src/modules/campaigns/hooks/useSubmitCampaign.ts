import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Refusal } from '../../../../domain/calls/refusal';
import { stageCampaignCall, submitCampaignCall } from '../../../../domain/campaigns/contracts';
import type { Amount } from '../../../../domain/money/amounts';
import type { PaymentChoice } from '../../../../domain/payments/paymentChoice';
import { callServer } from '../../../common/api/callServer';
import { announce } from '../../../common/ui';
import { newId } from '../../../common/utils/newId';
import { useMembership } from '../../../stores/membership';
import { untilStaged } from '../services/campaignQueries';
import type { CampaignDraft } from './useCampaignDraft';

type Payment = PaymentChoice & { expectedTotal: Amount };

interface Submission {
  submit: (payment: Payment) => void;
  /** Null while nothing is under way. Until `placing`, leaving orders nothing. */
  progress: { share: number; placing: boolean } | null;
  refusal: Refusal | null;
}

/** Saves the draft, has its stores staged, and then places the order. */
export function useSubmitCampaign(
  draft: CampaignDraft,
  onRefused: (refusal: Refusal) => void,
): Submission {
  const { orgId } = useMembership().user;
  const [progress, setProgress] = useState({ share: 0, placing: false });
  const intent = useRef<string | null>(null);
  const leaving = useRef<AbortController | null>(null);
  useEffect(() => () => leaving.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(payment: Payment) {
      const { signal } = (leaving.current = new AbortController());
      const onProgress = (share: number): void => setProgress({ share, placing: false });
      const requestId = (intent.current ??= newId());
      onProgress(0);
      const staging = { target: await draft.save(), expectedTotal: payment.expectedTotal };
      const { orderId } = await callServer(stageCampaignCall, staging, `${requestId}-stage`);
      if (!(await untilStaged(orgId, orderId, { signal, onProgress }))) return;
      setProgress({ share: 1, placing: true });
      const { number } = await callServer(submitCampaignCall, { ...payment, orderId }, requestId);
      announce(`Order ${number} was placed`);
    },
    onError(refusal) {
      if (!refusal.retryable) intent.current = null;
      onRefused(refusal);
    },
  });
  return { submit: mutate, progress: isPending ? progress : null, refusal: error };
}
