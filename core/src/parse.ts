import { z } from 'zod';
import { Refusal } from './refusal';

const defaultedKeys = new WeakMap<z.ZodType, string[]>();

/** The fields that can be left out but cannot hold null. */
function keysWithoutNull(schema: z.ZodType): string[] {
  let keys = defaultedKeys.get(schema);
  if (!keys) {
    keys = Object.entries<z.ZodType>(schema instanceof z.ZodObject ? schema.shape : {})
      .filter(([, field]) => field.safeParse(undefined).success && !field.safeParse(null).success)
      .map(([key]) => key);
    defaultedKeys.set(schema, keys);
  }
  return keys;
}

/** Many programs write null for a field that they have no value for. */
function withoutBlanks<Input>(schema: z.ZodType, input: Input): Input {
  if (typeof input !== 'object' || !input) return input;
  const blank = keysWithoutNull(schema).filter((key) => Reflect.get(input, key) === null);
  if (!blank.length) return input;
  return Object.fromEntries(Object.entries(input).filter(([key]) => !blank.includes(key))) as Input;
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(withoutBlanks(schema, input));
  if (parsed.success) return parsed.data;
  const sentences = parsed.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  throw new Refusal('invalid', sentences.join(' '));
}

/** A record with some fields changed. One that is left out keeps its value, not its default. */
export const parseEdit = <Schema extends z.ZodType>(
  schema: Schema,
  current: object | null,
  fields: object | null,
): z.output<Schema> => parseOrRefuse(schema, { ...current, ...withoutBlanks(schema, fields) });
