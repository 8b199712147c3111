import isEqual from 'lodash/isEqual';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: IndexField[];
}

const includes = (fields: IndexField[], field: IndexField) =>
  fields.some(each => isEqual(each, field));

/**
 * Whether the declared indexes can answer a query whose ideal index is `needed`. Firestore merges
 * indexes that end in the same sort field, so together they need only cover its filters.
 */
export function isServed(needed: Index, declared: Index[]) {
  const filters = needed.fields.slice(0, -1);
  // Merging is documented for equality filters alone.
  if (filters.some(field => field.order !== 'ASCENDING')) {
    return declared.some(index => isEqual(index, needed));
  }
  const covered = declared
    .filter(
      ({ collectionGroup, queryScope, fields }) =>
        collectionGroup === needed.collectionGroup &&
        queryScope === needed.queryScope &&
        isEqual(fields.at(-1), needed.fields.at(-1)),
    )
    .map(({ fields }) => fields.slice(0, -1))
    .filter(fields => fields.every(field => includes(filters, field)))
    .flat();
  return filters.every(field => includes(covered, field));
}
