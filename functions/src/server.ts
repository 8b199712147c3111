import type { Activity } from '../../domain/activity/activity';
import type { Endpoint } from '../../domain/calls/contract';
import { answerCall, type Caller } from './common/answerCall';
import type { ServerServices } from './common/services';
import { orgContext } from './common/work';
import { FEATURES } from './features';
import type { Turn } from './jobs/queue';
import { takeTurn } from './jobs/takeTurn';

export const USE_CASES = FEATURES.flatMap(feature => feature.useCases ?? []);
const REACTIONS = FEATURES.flatMap(feature => feature.reactions ?? []);
const JOB_KINDS = FEATURES.flatMap(feature => feature.jobs ?? []);

/** All that the server does, apart from how requests and events reach it. */
export interface Server {
  answer: (endpoint: Endpoint, data: unknown, caller?: Caller) => Promise<unknown>;
  react: (orgId: string, activity: Activity) => Promise<void>;
  takeTurn: (orgId: string, turn: Turn) => Promise<void>;
}

export function createServer(services: ServerServices): Server {
  return {
    answer(endpoint, data, caller) {
      const useCases = USE_CASES.filter(({ contract }) => contract.endpoint === endpoint);
      return answerCall(services, useCases, data, caller);
    },

    async react(orgId, activity) {
      const context = orgContext(services, orgId);
      const due = REACTIONS.filter(reaction => reaction.to(activity));
      // One failing reaction must not cut the others short; throwing has the event sent again.
      const outcomes = await Promise.allSettled(due.map(({ run }) => run(context, activity)));
      const failed = outcomes.find(outcome => outcome.status === 'rejected');
      if (failed) throw failed.reason;
    },

    takeTurn: (orgId, turn) => takeTurn(orgContext(services, orgId), JOB_KINDS, turn),
  };
}
