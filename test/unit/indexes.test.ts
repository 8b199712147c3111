import { expect, test } from 'vitest';
import { isServed } from '../indexes/isServed';

const index = (...paths: string[]) => ({
  collectionGroup: 'orders',
  queryScope: 'COLLECTION',
  fields: paths.map(fieldPath => ({
    fieldPath,
    order: fieldPath === 'at' ? 'DESCENDING' : 'ASCENDING',
  })),
});

test('a query is served only by indexes that share its sort and cover all of its filters', () => {
  const needed = index('status', 'userId', 'at');
  expect(isServed(needed, [index('status', 'at'), index('userId', 'at')])).toBe(true);
  expect(isServed(needed, [index('status', 'at')])).toBe(false);
  expect(isServed(needed, [index('status', 'userId', 'total')])).toBe(false);
  expect(isServed(needed, [index('status', 'userId', 'month', 'at')])).toBe(false);
});
