import * as z from 'zod';

type Path = (string | number)[];

const optionsOf = (schema: any): any[] => schema.anyOf ?? schema.oneOf ?? [];

export const jsonSchemaOf = (input: z.ZodType): any =>
  z.toJSONSchema(input, { io: 'input', unrepresentable: 'any' });

/** A small value of the schema's shape. `known` gives values for fields by name. */
export function sampleOf(schema: any, known: Record<string, string> = {}, name = ''): any {
  if ('const' in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (optionsOf(schema).length > 0) return sampleOf(optionsOf(schema)[0], known, name);
  if (schema.allOf) return Object.assign({}, ...schema.allOf.map(part => sampleOf(part, known)));
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, part]) => [
          key,
          sampleOf(part, known, key),
        ]),
      );
    case 'array':
      return (schema.prefixItems ?? [schema.items]).map(part =>
        sampleOf(part, known, name.replace(/s$/, '')),
      );
    case 'string':
      return (
        known[name] ?? (schema.format === 'date' ? '2030-01-01' : 'x'.repeat(schema.minLength || 1))
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return null;
  }
}

/** For each length, count and size that the schema limits, an input at the limit and one just past it. */
export function* limitsOf(
  schema: any,
  path: Path = [],
): Generator<{ path: string; at: any; past: any }> {
  const here = (limit: number, make: (size: number) => unknown) => ({
    path: path.join('.'),
    at: make(limit),
    past: make(limit + 1),
  });
  if (schema.maxLength) yield here(schema.maxLength, size => 'x'.repeat(size));
  if (schema.maximum < Number.MAX_SAFE_INTEGER) yield here(schema.maximum, size => size);
  if (schema.maxItems && schema.items)
    yield here(schema.maxItems, size => Array(size).fill(sampleOf(schema.items)));

  for (const option of optionsOf(schema)) yield* limitsOf(option, path);
  for (const limit of schema.items ? limitsOf(schema.items, [...path, 0]) : []) {
    yield { ...limit, at: [limit.at], past: [limit.past] };
  }
  for (const [key, part] of Object.entries(schema.properties ?? {})) {
    const rest = sampleOf(schema);
    for (const limit of limitsOf(part, [...path, key])) {
      yield { ...limit, at: { ...rest, [key]: limit.at }, past: { ...rest, [key]: limit.past } };
    }
  }
}
