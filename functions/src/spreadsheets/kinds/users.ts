import chunk from 'lodash/chunk';
import { invalidField, Refusal } from '../../../../domain/calls/refusal';
import { editTargetOf } from '../../../../domain/records';
import { TEXT } from '../../../../domain/spreadsheets/cellTypes';
import { RecordIndex } from '../../../../domain/spreadsheets/RecordIndex';
import {
  ADDRESS_TAKEN_ELSEWHERE,
  userFieldsSchema,
  type UserFields,
} from '../../../../domain/users/contracts';
import type { User } from '../../../../domain/users/user';
import { countOf } from '../../../../domain/words';
import { addressesTakenElsewhere } from '../../users/addresses';
import { writeUser } from '../../users/writeUser';
import { fieldColumn, partColumns } from '../records/recordColumn';
import { recordKind } from '../records/recordKind';
import type { EditCheck, RecordEdit, SheetContext } from '../records/recordSheet';
import { activeColumn, departmentColumn, ROLE } from './sharedColumns';

const ADDRESSES_PER_LOOKUP = 1_000;

const NAME_PARTS = partColumns<UserFields>(
  [
    { key: 'firstName', label: 'First name', aliases: ['Given name', 'Forename'] },
    { key: 'lastName', label: 'Last name', aliases: ['Family name', 'Surname'] },
  ].map(part => ({ ...part, hint: 'In place of Name' })),
  ({ textOf }) => {
    if (textOf('displayName')) return {};
    const parts = [textOf('firstName'), textOf('lastName')];
    if (parts.includes(undefined)) throw new Refusal('invalid', 'Give both halves of the name');
    return { displayName: parts.join(' ') };
  },
);

async function userChecker(
  context: SheetContext,
  places: { id: string; name: string; active: boolean }[],
  edits: RecordEdit<User, UserFields>[],
): Promise<EditCheck<User, UserFields>> {
  const archived = new Map(places.flatMap(({ id, name, active }) => (active ? [] : [[id, name]])));
  const addresses = edits.flatMap(({ before, fields }) => (before ? [] : fields.email));
  const taken = await Promise.all(
    chunk(addresses, ADDRESSES_PER_LOOKUP).map(some => addressesTakenElsewhere(context, some)),
  );

  return ({ before, fields }) => {
    if (taken.some(some => some.has(fields.email))) {
      throw invalidField('email', ADDRESS_TAKEN_ELSEWHERE);
    }
    // This also leaves an admin, whatever the other rows do.
    if (before?.id === context.user.id && (fields.role !== 'admin' || !fields.active)) {
      throw new Refusal('invalid', 'You cannot disable or demote yourself in an import');
    }
    for (const place of ['departmentId', 'locationId'] as const) {
      const name = fields[place] !== before?.[place] && archived.get(fields[place] ?? '');
      if (name) throw invalidField(place, `${name} is archived`);
    }
  };
}

export const usersKind = recordKind<User, UserFields>({
  name: 'users',
  title: 'Users',
  noun: 'user',
  description: 'Roles, departments and locations. Rows match on the email address.',
  records: org => org.users,
  codeField: 'email',
  nameField: 'displayName',
  schema: userFieldsSchema,
  defaults: { role: 'orderer', departmentId: null, locationId: null, active: true },

  async open(context) {
    const { org, list } = context;
    const [departments, locations] = await Promise.all([
      list(org.departments, 'name', 'active'),
      list(org.locations, 'storeCode', 'name', 'active'),
    ]);
    const stores = new RecordIndex(
      locations,
      location => location.storeCode,
      location => location.name,
    );
    return {
      checker: edits => userChecker(context, [...departments, ...locations], edits),
      columns: [
        fieldColumn('email', TEXT, {
          label: 'Email',
          aliases: ['Email address', 'Work email'],
          required: true,
          hint: 'An address that exists changes that user. Any other is invited',
          example: 'sam.reed@example.com',
        }),
        fieldColumn('displayName', TEXT, {
          label: 'Name',
          aliases: ['Full name', 'Employee name'],
          hint: 'A new user needs one',
          example: 'Sam Reed',
        }),
        ...NAME_PARTS,
        fieldColumn('role', ROLE, {
          label: 'Role',
          hint: 'Orderer, Approver or Administrator',
          example: 'Approver',
        }),
        departmentColumn(departments),
        fieldColumn('locationId', stores.reference('location'), {
          label: 'Location',
          aliases: ['Store code', 'Store number', 'Store no', 'Store', 'Branch'],
          hint: 'The store code of a location that you have added',
          example: locations.find(({ active }) => active)?.storeCode ?? '',
        }),
        activeColumn('No disables the account'),
      ],
    };
  },

  consequence(changes) {
    const invited = changes.filter(({ target, set }) => !target && set.active);
    if (invited.length === 0) return null;
    const emailed = `${countOf(invited.length, 'person', 'people')} will be emailed an invitation.`;
    const unplaced = invited.filter(({ set }) => set.role === 'orderer' && !set.departmentId);
    if (unplaced.length === 0) return emailed;
    return `${emailed} ${countOf(unplaced.length, 'orderer')} cannot order until given a department.`;
  },

  rowsPerTransaction: 1,
  writer: work =>
    Promise.resolve(({ before, fields }) =>
      writeUser(work, { ...fields, target: editTargetOf(before) }),
    ),
});
