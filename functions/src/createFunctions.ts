import {
  onDocumentCreated,
  onDocumentDeleted,
  type DocumentOptions,
} from 'firebase-functions/v2/firestore';
import { onCall, onRequest, type HttpsOptions } from 'firebase-functions/v2/https';
import once from 'lodash/once';
import type { Activity } from '../../domain/activity/activity';
import { ENDPOINTS, type Endpoint } from '../../domain/calls/contract';
import { STAGED_ORDERS, sweepStaged } from './campaigns/stagedOrder';
import type { JobLane } from './common/feature';
import { toHttpsError } from './common/httpsError';
import type { ServerServices } from './common/services';
import { orgContext, type OrgContext } from './common/work';
import { FILES, sweepChunks } from './files/fileStore';
import { servePublicFile } from './files/servePublicFile';
import { turnsCollection, type Turn } from './jobs/queue';
import { createServer } from './server';

type Resources = Pick<HttpsOptions, 'memory' | 'concurrency' | 'timeoutSeconds' | 'secrets'>;

/** The secrets that the services read, so that each is given only to the functions that use it. */
export interface Secrets {
  mail?: Resources['secrets'];
  gateway?: Resources['secrets'];
}

const CALLS_THE_GATEWAY: Endpoint[] = ['submitOrder', 'decideApproval', 'cancelOrder', 'actions'];

const HEAVY: Resources = { memory: '2GiB', concurrency: 2, timeoutSeconds: 120 };
const ENDPOINT_RESOURCES: Partial<Record<Endpoint, Resources>> = { media: HEAVY, documents: HEAVY };

/** The most that an event-driven function may run for. */
const TRIGGER_SECONDS = 540;

function triggerOn(collection: string, resources: Resources = {}): DocumentOptions {
  return {
    memory: '512MiB',
    ...resources,
    document: `orgs/{orgId}/${collection}/{id}`,
    timeoutSeconds: TRIGGER_SECONDS,
    retry: true,
  };
}

/** Services are built on first use: settings are not readable while functions are discovered. */
export function createFunctions(
  buildServices: () => ServerServices,
  { mail = [], gateway = [] }: Secrets = {},
): Record<string, unknown> {
  const services = once(buildServices);
  const server = once(() => createServer(services()));

  const resourcesOf = (endpoint: Endpoint): Resources => ({
    memory: '512MiB',
    secrets: CALLS_THE_GATEWAY.includes(endpoint) ? gateway : [],
    ...ENDPOINT_RESOURCES[endpoint],
  });

  const callable = (endpoint: Endpoint): unknown =>
    onCall(resourcesOf(endpoint), async ({ data, auth }) => {
      try {
        return await server().answer(endpoint, data, auth);
      } catch (error) {
        throw toHttpsError(error);
      }
    });

  const onCreated = <T>(
    collection: string,
    resources: Resources,
    handle: (orgId: string, created: T) => Promise<void>,
  ): unknown =>
    onDocumentCreated<string>(
      triggerOn(collection, resources),
      async ({ params: { orgId }, data }) => {
        if (orgId && data) await handle(orgId, data.data() as T);
      },
    );

  // TTL deletes a document and nothing that belongs to it, but does raise this event.
  const onDeleted = (
    collection: string,
    sweep: (context: OrgContext, id: string) => Promise<void>,
  ): unknown =>
    onDocumentDeleted<string>(triggerOn(collection), async ({ params: { orgId, id } }) => {
      if (orgId && id) await sweep(orgContext(services(), orgId), id);
    });

  const jobRunner = (lane: JobLane, resources: Resources): unknown =>
    onCreated<Turn>(turnsCollection(lane), resources, (orgId, turn) =>
      server().takeTurn(orgId, turn),
    );

  return {
    ...Object.fromEntries(ENDPOINTS.map(endpoint => [endpoint, callable(endpoint)])),
    files: onRequest({ cors: '*', memory: '512MiB' }, (request, response) =>
      servePublicFile(services(), request, response),
    ),
    onActivity: onCreated<Activity>('activity', {}, (orgId, activity) =>
      server().react(orgId, activity),
    ),
    onStagingEnded: onDeleted(STAGED_ORDERS, sweepStaged),
    onFileExpired: onDeleted(FILES, sweepChunks),
    runLightJobs: jobRunner('light', { secrets: [...mail, ...gateway] }),
    runHeavyJobs: jobRunner('heavy', HEAVY),
  };
}
