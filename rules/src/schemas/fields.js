import * as z from 'zod';

import { LIMITS } from '../limits.js';
import { formatYuan } from '../money.js';
import { toInstant } from '../time.js';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
export const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

const absentOr = (problem) => ({ error: ({ input }) => (input == null ? 'required' : problem) });
const inCalendar = (value) => Date.parse(value) >= 0 && Date.parse(value) <= LAST_INSTANT;

export const storableString = z
  .string(absentOr('malformed'))
  .refine((value) => !UNSTORABLE.test(value), 'bad_character');

const trimmed = (limit) => storableString.trim().max(limit, 'too_long');

export const text = (limit) => trimmed(limit).min(1, 'required');

/** Blank becomes `null`; a field that was left out stays left out. */
export const optionalText = (limit) =>
  trimmed(limit)
    .nullable()
    .overwrite((value) => value || null)
    .optional();

/** For a field that cannot be emptied: `null` counts as left out. */
export const omittable = (schema) =>
  schema
    .nullable()
    .overwrite((value) => value ?? undefined)
    .optional();

export const id = z.guid(absentOr('malformed')).toLowerCase();

export const flag = z.boolean(absentOr('malformed'));

export const choice = (values) => z.enum(values, { error: 'choose' });

/** A list in which a value counts once. */
export const setOf = (member, limit) =>
  z
    .array(member, absentOr('malformed'))
    .overwrite((values) => (Array.isArray(values) ? [...new Set(values)] : values))
    .max(limit, 'too_many_items');

export const instant = z.iso
  .datetime({ offset: true, abort: true, ...absentOr('bad_time') })
  .refine(inCalendar, { error: 'bad_time', abort: true })
  .overwrite((value) => toInstant(Date.parse(value)));

export const day = z.iso.date(absentOr('bad_time')).refine(inCalendar, 'bad_time');

export const cents = (ceiling) =>
  z
    .number(absentOr('amount_format'))
    .min(1, 'amount_too_small')
    .refine((value) => value <= ceiling, {
      error: 'amount_too_big',
      params: { ceiling: formatYuan(ceiling) },
    })
    .int('amount_format');

/** Refuses an object whose `endField` day lies before its `startField` day. */
export const inDayOrder = (schema, startField = 'from', endField = 'to') =>
  schema.refine((value) => !(value[endField] < value[startField]), {
    error: 'reversed_range',
    path: [endField],
  });

export const note = optionalText(LIMITS.note);
export const photoIds = setOf(id, LIMITS.photos);
export const fileIds = omittable(setOf(id, LIMITS.attachments));
