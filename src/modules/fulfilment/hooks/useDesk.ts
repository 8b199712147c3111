import type { Paperwork } from '../../../../domain/fulfilment/contracts';
import type { Queue } from '../../../../domain/fulfilment/queues';
import type { Job } from '../../../../domain/jobs/job';
import type { Order } from '../../../../domain/orders/order';
import { useLive, type Live } from '../../../common/hooks/useLive';
import { useMembership } from '../../../stores/membership';
import {
  watchOrderNumbered,
  watchPaperwork,
  watchQueue,
  type Queued,
} from '../services/deskQueries';

function useQueue(queue: Queue): Live<Queued> {
  return useLive(['deskQueue', queue], watchQueue(useMembership().user.orgId, queue));
}

export function useQueues(): Record<Queue, Live<Queued>> {
  return {
    toProduce: useQueue('toProduce'),
    inProduction: useQueue('inProduction'),
    inTransit: useQueue('inTransit'),
  };
}

export function useOrderNumbered(number: string): Live<Order[]> {
  return useLive(['orderNumbered', number], watchOrderNumbered(useMembership().user.orgId, number));
}

export function usePaperwork(jobId: string): Live<Job<Paperwork> | null> {
  return useLive(['paperwork', jobId], watchPaperwork(useMembership().user.orgId, jobId));
}
