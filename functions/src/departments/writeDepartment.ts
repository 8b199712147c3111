import uniq from 'lodash/uniq';
import { BUDGET_PERIOD_NAMES } from '../../../domain/budgets/periods';
import { invalidField } from '../../../domain/calls/refusal';
import type { DepartmentFields } from '../../../domain/departments/contracts';
import { chainMemberOf, type Department } from '../../../domain/departments/department';
import { formatAmount } from '../../../domain/money/format';
import { canDecide, type User } from '../../../domain/users/user';
import { found, readAll } from '../common/documents';
import { writeEdit, type Described } from '../common/edits';
import type { Work } from '../common/work';

export interface DepartmentFacts {
  currency: string;
  /** Everyone in the chains that are being saved. */
  users: ReadonlyMap<string, User>;
  /** Of the departments being archived, those that active users still order from. */
  staffedIds: ReadonlySet<string>;
}

/** All that `writeDepartment` needs to know, for any number of edits. */
export async function readDepartmentFacts(
  { tx, org }: Work,
  edits: { before: Department | null; fields: DepartmentFields }[],
): Promise<DepartmentFacts> {
  const userRefs = uniq(edits.flatMap(({ fields }) => fields.approvalChain)).map(id =>
    org.users.doc(id),
  );
  const archivedIds = edits.flatMap(({ before, fields }) =>
    before?.active && !fields.active ? [before.id] : [],
  );
  const someoneIn = (id: string) =>
    tx.get(org.users.where('departmentId', '==', id).where('active', '==', true).limit(1));

  const [orgDoc, users, staff] = await Promise.all([
    tx.get(org.ref),
    readAll(tx, userRefs),
    Promise.all(archivedIds.map(someoneIn)),
  ]);
  return {
    currency: found(orgDoc, 'organisation').currency,
    users: new Map(users.map(user => [user.id, user])),
    staffedIds: new Set(archivedIds.filter((_, index) => !staff[index]?.empty)),
  };
}

function describeDepartment(department: Department, currency: string): Described {
  const { budgetAmount } = department;
  return {
    Name: department.name,
    Budget: budgetAmount === null ? 'No limit' : formatAmount(budgetAmount, currency),
    'Budget period': BUDGET_PERIOD_NAMES[department.budgetPeriod],
    'Auto-approve under': formatAmount(department.autoApproveUnder, currency),
    'Approval chain': department.approvers.map(approver => approver.name).join(', then '),
    Status: department.active ? 'Active' : 'Archived',
  };
}

/** Takes fields that passed their schema, and refuses before it writes anything. */
export function writeDepartment(
  work: Work,
  before: Department | null,
  fields: DepartmentFields,
  { currency, users, staffedIds }: DepartmentFacts,
): Department {
  if (before?.active && !fields.active && staffedIds.has(before.id)) {
    throw invalidField('active', 'Move its users to another department before archiving it');
  }
  const approvers = fields.approvalChain.map(id => {
    const user = users.get(id);
    if (!user) throw invalidField('approvalChain', 'One of these approvers does not exist');
    // Someone disabled since they joined may stay: their step goes to the admins until they return.
    if (!canDecide(user) && !before?.approvalChain.includes(id)) {
      const message = `${user.displayName} is not an active approver or administrator`;
      throw invalidField('approvalChain', message);
    }
    return chainMemberOf(user);
  });

  return writeEdit(work, work.org.departments, {
    kind: 'department',
    before,
    fields: { ...fields, approvers },
    labels: [fields.name],
    describe: department => describeDepartment(department, currency),
  });
}
