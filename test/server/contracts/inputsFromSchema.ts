import * as z from 'zod';
import { idField } from '../../../domain/fields';

/** Values for fields by name. `anyId` is for every field that holds an id. */
type Known = { anyId: string } & Record<string, unknown>;

interface Limit {
  path: string;
  at: any;
  past: any;
}

export const jsonSchemaOf = (input: z.ZodType): any =>
  z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });

const ID_PATTERN = jsonSchemaOf(idField).pattern;

const optionsOf = (schema: any): any[] => schema.anyOf ?? schema.oneOf ?? [];

const propertiesOf = (schema: any): [string, any][] =>
  schema.allOf?.flatMap(propertiesOf) ?? Object.entries(schema.properties ?? {});

/** A small value of the schema's shape. */
export function sampleOf(schema: any, known: Known, name = ''): any {
  if (name in known) return known[name];
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (optionsOf(schema).length > 0) return sampleOf(optionsOf(schema)[0], known);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(part => sampleOf(part, known)));
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        propertiesOf(schema).map(([key, part]) => [key, sampleOf(part, known, key)]),
      );
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map(part => sampleOf(part, known));
    case 'string':
      if (schema.pattern === ID_PATTERN) return known.anyId;
      return schema.format === 'date' ? '2030-01-01' : 'x'.repeat(schema.minLength || 1);
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return null;
  }
}

/** For each length, count and size that the schema limits, an input at the limit and one past it. */
export function* limitsOf(schema: any, known: Known, path: string[] = []): Generator<Limit> {
  const here = (limit: number, make: (size: number) => unknown) => ({
    path: path.join('.'),
    at: make(limit),
    past: make(limit + 1),
  });
  function* inside(key: string, part: any, wrap: (value: unknown) => unknown) {
    for (const limit of limitsOf(part, known, [...path, key])) {
      yield { ...limit, at: wrap(limit.at), past: wrap(limit.past) };
    }
  }

  const { maxLength, maximum, maxItems, items, additionalProperties: mapValue } = schema;
  if (maxLength) yield here(maxLength, size => 'x'.repeat(size));
  if (maximum < Number.MAX_SAFE_INTEGER) yield here(maximum, size => size);
  if (maxItems && items) yield here(maxItems, size => Array(size).fill(sampleOf(items, known)));

  for (const option of optionsOf(schema)) yield* limitsOf(option, known, path);
  if (items) yield* inside('0', items, value => [value]);
  if (mapValue) yield* inside(known.anyId, mapValue, value => ({ [known.anyId]: value }));
  for (const [key, part] of propertiesOf(schema)) {
    const rest = sampleOf(schema, known);
    yield* inside(key, part, value => ({ ...rest, [key]: value }));
  }
}
