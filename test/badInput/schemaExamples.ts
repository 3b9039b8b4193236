import { z } from 'zod';

export const EXAMPLE_ID = 'example1';
export const EXAMPLE_UUID = '7f3b2c9e-41d6-4a58-9c07-5e2d8b1a6f34';

/** A field gets the first value that its schema accepts. */
const SCALAR_EXAMPLES = [
  EXAMPLE_ID,
  EXAMPLE_UUID,
  '2027-03-01',
  '2027-03-01T12:00:00Z',
  '6.3',
  'America/Chicago',
  'officer@agency.example',
  '1-1',
  1,
  2000,
  true,
  '0',
];

export type FieldPath = (string | number)[];

function buildObjectExamples({ shape }: z.ZodObject) {
  const fields = Object.entries(shape).map(
    ([name, field]) => [name, buildExamples(field)] as const,
  );
  const exampleCount = Math.max(1, ...fields.map(([, examples]) => examples.length));
  return Array.from({ length: exampleCount }, (_, index) =>
    Object.fromEntries(fields.map(([name, examples]) => [name, examples[index % examples.length]])),
  );
}

/** Returns valid inputs with every optional field set, and enough of them to use each alternative. */
export function buildExamples(schema): unknown[] {
  if (schema instanceof z.ZodObject) return buildObjectExamples(schema);
  if (schema instanceof z.ZodArray) return [buildExamples(schema.element).slice(0, 1)];
  if (schema instanceof z.ZodRecord) return [{ id: buildExamples(schema.valueType)[0] }];
  if (schema instanceof z.ZodUnion) return schema.options.flatMap(buildExamples);
  if (schema instanceof z.ZodEnum) return schema.options;
  if (schema instanceof z.ZodLiteral) return [schema.value];
  if ('unwrap' in schema) return buildExamples(schema.unwrap());

  const example = SCALAR_EXAMPLES.find((value) => schema.safeParse(value).success);
  if (example !== undefined) return [example];
  throw new Error(`SCALAR_EXAMPLES needs a value for: ${schema.safeParse(EXAMPLE_ID).error}`);
}

/** Lists every field of `input` at any depth, with its value. */
export function listFields(input: unknown, parentPath: FieldPath = []) {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, value]): { path: FieldPath; value: unknown }[] => {
    const path = [...parentPath, Array.isArray(input) ? Number(key) : key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function replaceField(input, [key, ...remainingPath]: FieldPath, value: unknown) {
  if (key === undefined) return value;
  const field = replaceField(input[key], remainingPath, value);
  return Array.isArray(input) ? input.with(Number(key), field) : { ...input, [key]: field };
}
