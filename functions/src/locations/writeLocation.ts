import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { invalidField } from '../../../domain/calls/refusal';
import type { Department } from '../../../domain/departments/department';
import type { LocationFields } from '../../../domain/locations/contracts';
import type { Location } from '../../../domain/locations/location';
import {
  attributeValueProblem,
  formatAttributeValue,
  type StoreAttribute,
} from '../../../domain/locations/storeAttributes';
import { readAll } from '../common/documents';
import { writeEdit, type Described } from '../common/edits';
import type { Work } from '../common/work';
import { readStoreAttributes } from './storeAttributes';

export interface LocationFacts {
  /** Those that the locations leave or join. */
  departments: ReadonlyMap<string, Pick<Department, 'name' | 'active'>>;
  attributes: StoreAttribute[];
}

/** All that `writeLocation` needs to know, for any number of edits. */
export async function readLocationFacts(
  work: Work,
  edits: { before: Location | null; fields: LocationFields }[],
): Promise<LocationFacts> {
  const ids = edits.flatMap(({ before, fields }) => [before?.departmentId, fields.departmentId]);
  const refs = uniq(compact(ids)).map(id => work.org.departments.doc(id));
  const [departments, attributes] = await Promise.all([
    readAll(work.tx, refs),
    readStoreAttributes(work),
  ]);
  return { departments: new Map(departments.map(each => [each.id, each])), attributes };
}

function describeLocation(location: LocationFields, facts: LocationFacts): Described {
  const profile = facts.attributes.map(
    ({ id, name }) => [`Profile: ${name}`, formatAttributeValue(location.attributes[id])] as const,
  );
  return {
    Name: location.name,
    'Store code': location.storeCode,
    Address: location.addressLines.join(', '),
    Department: facts.departments.get(location.departmentId ?? '')?.name ?? '',
    ...Object.fromEntries(profile),
    Status: location.active ? 'Active' : 'Archived',
  };
}

/** Takes fields that passed their schema, and refuses before it writes anything. */
export function writeLocation(
  work: Work,
  before: Location | null,
  fields: LocationFields,
  facts: LocationFacts,
): Location {
  const { departmentId } = fields;
  if (departmentId !== null && departmentId !== before?.departmentId) {
    const department = facts.departments.get(departmentId);
    if (!department) throw invalidField('departmentId', 'That department does not exist');
    if (!department.active) throw invalidField('departmentId', `${department.name} is archived`);
  }
  for (const [id, value] of Object.entries(fields.attributes)) {
    const attribute = facts.attributes.find(each => each.id === id);
    const problem = attribute
      ? attributeValueProblem(attribute, value)
      : 'That store attribute does not exist';
    if (problem) throw invalidField(`attributes.${id}`, problem);
  }

  return writeEdit(work, work.org.locations, {
    kind: 'location',
    before,
    fields,
    labels: [fields.name, fields.storeCode],
    describe: location => describeLocation(location, facts),
  });
}
