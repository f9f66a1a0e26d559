import { customType } from 'drizzle-orm/pg-core';
import pg from 'pg';

// Every connection is set to UTC, so the text is `2026-03-01 08:30:00.25+00`. Going through a Date
// would be the most expensive step of reading a list.
const parseInstant = (text) =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`;

/** A moment, read and written as the API's ISO 8601 text. */
export const instant = customType({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: parseInstant,
});

/** Drizzle's own `json` would store a prepared statement's null as JSON's null. */
export const jsonValue = customType({
  dataType: () => 'json',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});

const { INT8, TIMESTAMPTZ } = pg.types.builtins;
const PARSERS = { [INT8]: Number, [TIMESTAMPTZ]: parseInstant };

/** The `types` of a node-postgres query whose values must equal those that Drizzle returns. */
export const DRIVER_TYPES = { getTypeParser: (oid) => PARSERS[oid] ?? pg.types.getTypeParser(oid) };
