import { randomUUID } from 'node:crypto';
import range from 'lodash/range';
import { expect, test } from 'vitest';
import { advanceOrder } from '../../../dev/samples/advanceOrder';
import { SampleOrg } from '../../../dev/samples/SampleOrg';
import { connectToEmulators } from '../../../dev/stack/connect';
import { FORMAT_VERSION } from '../../../domain/organisation/organisation';
import { rowsOf } from '../../../functions/src/common/documents';
import { findDifferences } from '../../../functions/src/consistency/findDifferences';
import { activeAdmins } from '../../../functions/src/users/admins';
import { QUIET_PROJECT } from '../../support/inProcess';
import { ports } from '../../support/ports';
import { importFixture } from './storedCompany';

test.each(range(1, FORMAT_VERSION + 1))(
  'a company stored in format %i adds up, and its orders can be finished',
  async version => {
    const company = new SampleOrg(connectToEmulators(ports, QUIET_PROJECT), randomUUID());
    const { org } = company;
    await importFixture(org, version);
    expect(await findDifferences(org)).toEqual([]);

    const [admin] = rowsOf(await activeAdmins(org).get());
    const unfinished = rowsOf(await org.orders.get()).filter(
      ({ status, campaign }) => !campaign && !['draft', 'rejected', 'cancelled'].includes(status),
    );
    expect(unfinished).toHaveLength(4);
    for (const { id } of unfinished) await advanceOrder(company, admin, id, 'delivered');
    expect((await org.orders.where('status', '==', 'delivered').get()).size).toBe(4);
  },
);
