import type { CollectionReference } from 'firebase-admin/firestore';
import type { saveCostCentreCall } from '../../../domain/payments/contracts';
import type { CostCentre } from '../../../domain/payments/costCentre';
import { readForUniqueEdit, writeEdit } from '../common/edits';
import type { Handler } from '../common/feature';
import type { OrgStore } from '../common/orgStore';

export function costCentresOf(org: OrgStore): CollectionReference<CostCentre> {
  return org.collection('costCentres');
}

export const saveCostCentre: Handler<typeof saveCostCentreCall> = (call, { target, ...fields }) =>
  call.commit(async work => {
    const costCentres = costCentresOf(work.org);
    const before = await readForUniqueEdit(work, costCentres, target, {
      what: 'cost centre',
      field: 'code',
      label: 'code',
      value: fields.code,
    });
    const { id } = writeEdit(work, costCentres, {
      kind: 'costCentre',
      before,
      fields,
      labels: [fields.name, fields.code],
      describe: ({ code, name, active }) => ({
        Code: code,
        Name: name,
        Status: active ? 'Active' : 'Archived',
      }),
    });
    return { id };
  });
