import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';
import { afterAll, beforeAll } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { ports } from '../support/ports';

const member = (role: string, departmentId: string, more = {}) => ({
  orgId: 'acme',
  role,
  departmentId,
  active: true,
  ...more,
});

/** Each person's token. Their user document says the same, apart from `LIVE_CHANGES`. */
const TOKENS = {
  rep: member('orderer', 'north'),
  colleague: member('orderer', 'north'),
  southRep: member('orderer', 'south'),
  approver: member('approver', 'office'),
  otherApprover: member('approver', 'office'),
  admin: member('admin', 'office'),
  disabledAdmin: member('admin', 'north'),
  demotedAdmin: member('admin', 'north'),
  rivalAdmin: member('admin', 'north', { orgId: 'rival' }),
  withoutClaims: {},
  nobody: null,
};
const LIVE_CHANGES = {
  disabledAdmin: { active: false },
  demotedAdmin: { role: 'orderer' },
  southRep: { locationId: 'shared' },
  withoutClaims: member('admin', 'north'),
};

export const MEMBERS = ['rep', 'colleague', 'southRep', 'approver', 'otherApprover', 'admin'];

/** Loads the rules and these documents of the organisation, and tells who is allowed to do what. */
export function underRules(documents: Record<string, object>) {
  const inOrg = (path: string) => `orgs/acme/${path}`.replace(/\/$/, '');
  let clients: Record<string, Firestore>;
  let cleanUp: () => Promise<void>;

  beforeAll(async () => {
    setLogLevel('silent');
    const environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomBytes(4).toString('hex')}`,
      firestore: {
        host: LOOPBACK,
        port: ports.firestore,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
    cleanUp = () => environment.cleanup();
    await environment.withSecurityRulesDisabled(async context => {
      const db = context.firestore();
      for (const [id, token] of Object.entries(TOKENS)) {
        const user: any = { id, locationId: null, ...token, ...LIVE_CHANGES[id] };
        if (token) await db.doc(`orgs/${user.orgId}/users/${id}`).set(user);
      }
      await Promise.all(
        Object.entries(documents).map(([path, data]) => db.doc(inOrg(path)).set(data)),
      );
    });
    clients = Object.fromEntries(
      Object.entries(TOKENS).map(([id, token]) => {
        const context = token
          ? environment.authenticatedContext(id, token)
          : environment.unauthenticatedContext();
        return [id, context.firestore() as unknown as Firestore];
      }),
    );
  });
  afterAll(() => cleanUp());

  async function whoCan(act: (db: Firestore, person: string) => Promise<unknown>) {
    const outcomes = Object.entries(clients).map(async ([person, db]) => {
      try {
        await act(db, person);
        return [person];
      } catch (error: any) {
        if (error.code !== 'permission-denied') throw error;
        return [];
      }
    });
    return (await Promise.all(outcomes)).flat();
  }

  const whoSets = (path: string, data: object) => whoCan(db => setDoc(doc(db, inOrg(path)), data));
  const whoDeletes = (path: string) => whoCan(db => deleteDoc(doc(db, inOrg(path))));

  return {
    whoGets: (path: string) => whoCan(db => getDoc(doc(db, inOrg(path)))),
    whoLists: (path: string, ...filters: QueryConstraint[]) =>
      whoCan(db => getDocs(query(collection(db, inOrg(path)), ...filters))),
    whoSets,
    whoDeletes,
    /** Who can create one like it, overwrite it or delete it. */
    async whoWrites(path: string) {
      const data = documents[path] ?? { role: 'admin' };
      const writers = await Promise.all([
        whoSets(`${path}-new`, data),
        whoSets(path, data),
        whoDeletes(path),
      ]);
      return [...new Set(writers.flat())];
    },
    whoCan,
  };
}
