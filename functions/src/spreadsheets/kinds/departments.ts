import { BUDGET_PERIOD_NAMES, type BudgetPeriod } from '../../../../domain/budgets/periods';
import {
  DEPARTMENT_DEFAULTS,
  departmentFieldsSchema,
  type DepartmentFields,
} from '../../../../domain/departments/contracts';
import type { Department } from '../../../../domain/departments/department';
import type { Amount } from '../../../../domain/money/amounts';
import {
  amountIn,
  entriesOf,
  oneOf,
  TEXT,
  type CellType,
} from '../../../../domain/spreadsheets/cellTypes';
import { RecordIndex } from '../../../../domain/spreadsheets/RecordIndex';
import type { User } from '../../../../domain/users/user';
import { readDepartmentFacts, writeDepartment } from '../../departments/writeDepartment';
import { fieldColumn, type RecordColumn } from '../records/recordColumn';
import { recordKind } from '../records/recordKind';
import { activeColumn } from './sharedColumns';

const PERIOD = oneOf<BudgetPeriod>([
  ['month', BUDGET_PERIOD_NAMES.month, 'monthly'],
  ['quarter', BUDGET_PERIOD_NAMES.quarter, 'quarterly'],
  ['year', BUDGET_PERIOD_NAMES.year, 'yearly', 'annual', 'annually'],
]);

function budgetIn(currency: string): CellType<Amount | null> {
  const amount = amountIn(currency);
  return {
    read: cell => (/^(no limit|unlimited)$/i.test(cell.text) ? null : amount.read(cell)),
    write: budget => (budget === null ? 'No limit' : amount.write(budget)),
    numeric: true,
  };
}

function approversColumn(
  people: Pick<User, 'id' | 'email' | 'displayName'>[],
): RecordColumn<DepartmentFields> {
  const users = new RecordIndex(
    people,
    user => user.email,
    user => user.displayName,
  );
  const user = users.reference('user');
  return {
    key: 'approvalChain',
    label: 'Approvers',
    aliases: ['Approver', 'Approver emails', 'Approver email'],
    hint: 'Their email addresses, in the order that they approve, with semicolons between',
    example: 'sam.reed@example.com',
    write: ({ approvalChain }) => approvalChain.map(id => users.withId(id)?.email).join('; '),
    read(cell, { draft, postpone }) {
      const entries = entriesOf(cell);
      const unknown = entries.find(({ text }) => !users.find(text) && !users.isShared(text));
      // Users name their department, so a new company's approvers cannot exist yet. Half a chain
      // would skip a step, whereas an empty one sends orders to the admins.
      if (unknown && draft.approvalChain?.length === 0) {
        postpone(`Approvers left out: “${unknown.text.slice(0, 60)}” is not a user yet`);
        return {};
      }
      return { approvalChain: entries.flatMap(entry => user.read(entry) ?? []) };
    },
  };
}

export const departmentsKind = recordKind<Department, DepartmentFields>({
  name: 'departments',
  title: 'Departments',
  noun: 'department',
  description: 'Budgets and approvers. Rows match on the name.',
  howToFinish:
    'Some approvers are not users yet, so their departments’ orders go to the admins for now. Import your users next, then finish this import.',
  records: org => org.departments,
  codeField: 'name',
  nameField: 'name',
  schema: departmentFieldsSchema,
  defaults: DEPARTMENT_DEFAULTS,
  alsoReads: ['approvers'],

  open: async ({ org, currency, list }) => ({
    columns: [
      fieldColumn('name', TEXT, {
        label: 'Name',
        aliases: ['Department', 'Department name', 'Dept'],
        required: true,
        hint: 'A name that exists changes that department. Any other adds one',
        example: 'Coast region',
      }),
      fieldColumn('budgetAmount', budgetIn(currency), {
        label: 'Budget',
        hint: `An amount in ${currency}, or “No limit”. A new department needs one`,
        example: '5000',
      }),
      fieldColumn('budgetPeriod', PERIOD, {
        label: 'Budget period',
        aliases: ['Period'],
        hint: 'Month, Quarter or Year',
        example: 'Quarter',
      }),
      fieldColumn('autoApproveUnder', amountIn(currency), {
        label: 'Auto-approve under',
        aliases: ['Auto-approve', 'Auto-approve threshold', 'Threshold'],
        hint: 'Orders under this amount need no approval',
        example: '100',
      }),
      approversColumn(await list(org.users, 'email', 'displayName')),
      activeColumn('No archives the department'),
    ],
  }),

  async writer(work, edits) {
    const facts = await readDepartmentFacts(work, edits);
    return ({ before, fields }) => writeDepartment(work, before, fields, facts);
  },
});
