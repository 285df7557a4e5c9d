import { type ArgumentMetadata, Param, type PipeTransform } from "@nestjs/common";
import { idField, limits } from "@sales-crm/domain";
import { z } from "zod";

import { ApiError } from "./api-error";

const MOST_FAULTS_NAMED = 50;
const LONGEST_LIST = limits.orderLines;

/**
 * Zod judges every item before a list's length, and half a million faulty items would fill the
 * memory with complaints. One item past the longest list that we allow gets the same refusal.
 */
function withShortLists(value: unknown): unknown {
  if (typeof value !== "object" || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      Array.isArray(field) ? field.slice(0, LONGEST_LIST + 1) : field,
    ]),
  );
}

/** The parsed value, or a 400 with a message for each field at fault. */
export function validated<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const issues = result.error.issues.toSorted((a, b) => a.path.length - b.path.length);
  const faults = issues
    .slice(0, MOST_FAULTS_NAMED)
    .map(({ path, message }) => [path.join("."), message] as const);
  const [field, message] = faults[0]!;
  throw new ApiError(400, "invalid_request", field ? `${message} (${field})` : message, {
    fields: Object.fromEntries(faults.toReversed()),
  });
}

/**
 * Applies the schema of `@Body({ schema })`, `@Query({ schema })` and `@Param(name, { schema })`.
 */
export class ValidationPipe implements PipeTransform {
  private readonly compiled = new WeakMap<object, z.ZodType>();

  transform(value: unknown, { schema }: ArgumentMetadata): unknown {
    if (!schema) return value;
    if (!this.compiled.has(schema)) this.compiled.set(schema, z.compile(schema as z.ZodType));
    return validated(this.compiled.get(schema)!, withShortLists(value));
  }
}

/** The `:id` of a route. */
export const Id = (): ParameterDecorator => Param("id", { schema: idField });
