import { expect, test } from 'vitest';
import { Refusal } from '../../../domain/calls/refusal';
import {
  LOCATION_DEFAULTS,
  saveLocationCall,
  saveStoreAttributeCall,
} from '../../../domain/locations/contracts';
import { definiteAnswer, inProcessCompany, refusalOf } from '../../support/inProcess';

const MILL = {
  ...LOCATION_DEFAULTS,
  name: 'Mill Lane',
  storeCode: '007',
  addressLines: ['1 Mill'],
};

async function setUp() {
  const company = await inProcessCompany();
  const attribute = { target: null, choices: [], active: true };
  return {
    company,
    save: (more = {}) =>
      company.call(company.admin, saveLocationCall, { ...MILL, target: null, ...more }),
    define: (more: any) =>
      company.call(company.admin, saveStoreAttributeCall, { ...attribute, ...more }),
    read: async (id: string) => (await company.org.locations.doc(id).get()).data()!,
  };
}

test.concurrent('of two admins who add one store code at once, one is refused', async () => {
  const { company, save } = await setUp();
  const answers = await Promise.all(
    ['n7', 'N7'].map(storeCode => definiteAnswer(() => save({ storeCode }))),
  );
  expect(answers.filter(answer => answer instanceof Refusal)).toMatchObject([
    { fields: { storeCode: expect.stringContaining('has this store code') } },
  ]);
  expect(await company.all('locations')).toHaveLength(2);
});

test.concurrent('a location needs an address, and cannot join an archived department', async () => {
  const { company, save, read } = await setUp();
  const closed = await company.addDepartment({ name: 'Closed', active: false });
  expect((await refusalOf(save({ departmentId: closed.id }))).message).toBe('Closed is archived');
  expect((await refusalOf(save({ addressLines: [' ', ''] }))).fields).toEqual({
    addressLines: 'Enter the address',
  });
  const { id } = await save({ addressLines: [' 1 Mill Lane ', '', 'Bath'] });
  expect((await read(id)).addressLines).toEqual(['1 Mill Lane', 'Bath']);
});

test.concurrent('a store profile always fits its definitions', async () => {
  const { company, save, define, read } = await setUp();
  const format = { name: 'Format', type: 'choice', choices: ['Mall', 'Street'] };
  const formatId = (await define(format)).id;
  const windows = (await define({ name: 'Windows', type: 'number' })).id;
  const cafe = (await define({ name: 'Café', type: 'yesNo' })).id;
  const fieldOf = async (call: Promise<unknown>) => Object.keys((await refusalOf(call)).fields);

  const wrong = { [windows]: 1.5, [formatId]: 'Kiosk', [cafe]: 'yes', unknown: 1 };
  for (const [key, value] of Object.entries(wrong)) {
    expect(await fieldOf(save({ attributes: { [key]: value } }))).toEqual([`attributes.${key}`]);
  }
  const attributes = { [windows]: 0, [formatId]: 'Mall', [cafe]: false };
  const { id } = await save({ attributes });
  expect((await read(id)).attributes).toEqual(attributes);

  const edit = { ...format, target: { id: formatId, version: 1 } };
  expect(await fieldOf(define({ ...edit, choices: ['Street'] }))).toEqual(['choices']);
  expect(await fieldOf(define({ ...edit, type: 'text' }))).toEqual(['type']);
  expect(await fieldOf(define({ ...edit, name: 'cafe' }))).toEqual(['name']);

  await save({ target: { id, version: 1 }, attributes: { ...attributes, [formatId]: null } });
  expect((await read(id)).attributes).toEqual({ [windows]: 0, [cafe]: false });
  const changed = (await company.all('activity')).find(each => each.type === 'location.changed');
  expect(changed.changes).toEqual([{ field: 'Profile: Format', from: 'Mall', to: '' }]);
  await define({ ...edit, choices: ['Street'] });
  expect((await refusalOf(define(edit))).code).toBe('stale');
});
