import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as the API's ISO 8601 text. */
export const instant = customType({
  dataType: () => 'timestamp (3) with time zone',
  // Every connection is set to UTC, so the text is `2026-03-01 08:30:00.25+00`. Going through a
  // Date would be the dearest step of reading a list.
  fromDriver: (text) =>
    `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0')}Z`,
});

/** Drizzle's own `json` would store a prepared statement's null as JSON's null. */
export const jsonValue = customType({
  dataType: () => 'json',
  toDriver: (value) => (value === null ? null : JSON.stringify(value)),
});
