import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { toByteArray } from 'base64-js';
import type { InputOf } from '../../../../domain/calls/contract';
import { invoicePdfCall } from '../../../../domain/invoices/contracts';
import { callServer } from '../../../common/api/callServer';
import type { OutgoingFile } from '../../../services/files';

export type PdfRequest = InputOf<typeof invoicePdfCall>;

/** Made afresh each time it is opened, because it prints today's balance. */
export function useBillingPdf(request: PdfRequest): UseQueryResult<OutgoingFile> {
  return useQuery({
    queryKey: ['billingPdf', request],
    gcTime: 0,
    async queryFn() {
      const { name, base64 } = await callServer(invoicePdfCall, request);
      return { name, contentType: 'application/pdf', bytes: toByteArray(base64) };
    },
  });
}
