import { LIMITS } from '@lanetend/rules';
import * as z from 'zod';

// A cursor is a position in a list: the values that its last row sorts by, made opaque.

export const toCursor = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

function readCursor(cursor, positionSchema, context) {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    context.addIssue('malformed');
    return z.NEVER;
  }
}

/** A query's `cursor` and `limit`. The cursor arrives as a list of values of these schemas. */
export function pagingFields(...position) {
  const positionSchema = z.tuple(position);
  return {
    cursor: z
      .string()
      .transform((cursor, context) => readCursor(cursor, positionSchema, context))
      .optional(),
    limit: z.coerce.number().int().min(1).max(LIMITS.pageMax).default(LIMITS.page),
  };
}

/** A page, from a query that asked for `limit + 1` rows to learn whether more follow. */
export function toPage(rows, limit, positionOf) {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? toCursor(positionOf(items.at(-1))) : null };
}

export const listOf = (item) => z.object({ items: z.array(item) });

export const pageOf = (item) => listOf(item).extend({ nextCursor: z.string().nullable() });
