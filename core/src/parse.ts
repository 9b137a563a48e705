import { z } from 'zod';
import { Refusal } from './refusal';

/** Many programs write null for a field that they have no value for. It counts as left out. */
function withoutBlanks<Input>(schema: z.ZodType, input: Input): Input {
  if (typeof input !== 'object' || !input || !(schema instanceof z.ZodObject)) return input;
  const blank = Object.entries<z.ZodType>(schema.shape)
    .filter(([key, field]) => Reflect.get(input, key) === null && !field.safeParse(null).success)
    .filter(([, field]) => field.safeParse(undefined).success)
    .map(([key]) => key);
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
