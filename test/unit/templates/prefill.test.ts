import { expect, test } from 'vitest';
import { prefilledValues } from '../../../domain/templates/prefill';

const field = (key, prefill, more = {}) => ({ key, type: 'text', maxLength: 5, prefill, ...more });
const attribute = attributeId => ({ from: 'locationAttribute', attributeId });
const fields = [
  field('name', { from: 'user', property: 'displayName' }),
  field('address', { from: 'location', property: 'addressLines' }),
  field('windows', attribute('windows')),
  field('cafe', attribute('cafe')),
  field('format', attribute('format'), { type: 'choice', choices: ['Outlet'] }),
  field('unlisted', attribute('format'), { type: 'choice', choices: ['Flagship'] }),
  field('unset', attribute('constructor')),
  field('plain', null),
];
const user = { displayName: 'Zoë Whitfield' };

test('fields are filled from the user and their location', () => {
  const attributes = { windows: 0, cafe: false, format: 'outlet' };
  const location = { addressLines: ['18 Harbour Street', 'Portland'], attributes };
  expect(prefilledValues(fields, { user, location })).toEqual({
    name: 'Zoë Whitfield',
    address: '18 Harbour Street\nPortland',
    windows: '0',
    cafe: 'No',
    format: 'Outlet',
  });
  expect(prefilledValues(fields, { user, location: null })).toEqual({ name: 'Zoë Whitfield' });
});
