import { randomUUID } from 'node:crypto';

import { DAY, toInstant } from '@lanetend/rules';

import { toCursor } from '#backend/shared/http/paging.js';

import { formOf } from '../../support/index.js';
import { EDGES, MISFITS, PIECES } from './odd-values.js';

const asText = (value) =>
  typeof value === 'string' || Buffer.isBuffer(value) ? value : JSON.stringify(value);

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** Makes one random request from an OpenAPI operation. A third of them have faults in them. */
export class RequestMaker {
  /** `real` holds values by field name, `files` are to upload, and `cursor` is one that the route gave. */
  constructor({ dice, real, files, cursor }) {
    Object.assign(this, { dice, real, files, cursor, isFaulty: dice.oneIn(3) });
  }

  make(pattern, { parameters = [], requestBody }) {
    const fieldsIn = (place) => {
      const fields = parameters
        .filter((field) => field.in === place && (field.required || this.dice.oneIn(3)))
        .map(({ name, schema }) => [name, this.#value(schema, name === 'id' ? 'pathId' : name)]);
      return mapValues(Object.fromEntries(fields), (value) => asText(value).toWellFormed());
    };
    const inPath = mapValues(fieldsIn('path'), encodeURIComponent);
    return {
      path: pattern.replace(/\{(\w+)\}/g, (_, name) => inPath[name]),
      query: fieldsIn('query'),
      headers: mapValues(fieldsIn('header'), encodeURIComponent),
      body: requestBody && this.#body(...Object.entries(requestBody.content)[0]),
    };
  }

  #body(mediaType, { schema = {} }) {
    if (mediaType !== 'multipart/form-data') return this.#value(schema);
    const required = [...(schema.required ?? []), !this.isFaulty && 'file'];
    return formOf(mapValues(this.#object({ ...schema, required }), asText));
  }

  #value(schema, name = '') {
    const { dice, real } = this;
    if (this.isFaulty && dice.oneIn(5)) return dice.pick(MISFITS);
    if (schema.nullable && dice.oneIn(5)) return null;
    const choices = schema.oneOf ?? schema.anyOf;
    if (choices) return this.#value(dice.pick(choices), name);
    if (real[name] && !dice.oneIn(20)) return real[name];
    if (name === 'cursor' && this.cursor) return this.#alteredCursor();

    const listed = schema.enum ?? /commas: (.+)/.exec(schema.description)?.[1].split(', ');
    if (listed) return dice.pick(listed);
    if (schema.format) return this.#formatted(schema.format);

    const { type, minimum = 0, maximum = 2 ** 31, minItems = 0, maxItems = 3 } = schema;
    if (type === 'object') return this.#object(schema);
    if (type === 'boolean') return !dice.oneIn(3);
    if (type === 'integer') return dice.pick([minimum, minimum, minimum + dice.below(99), maximum]);
    if (type !== 'array') return this.#text(schema);
    const length = dice.oneIn(10) ? maxItems : minItems + dice.below(2);
    return Array.from({ length }, () => this.#value(schema.items, name.replace(/s$/, '')));
  }

  #object({ properties, required = [] }) {
    const fields = Object.entries(properties)
      .filter(([name]) => required.includes(name) || this.dice.oneIn(3))
      .map(([name, schema]) => [name, this.#value(schema, name)]);
    return Object.fromEntries(fields);
  }

  #formatted(format) {
    const { dice } = this;
    if (format === 'uuid') return dice.oneIn(10) ? this.real.orderId : randomUUID();
    if (format === 'binary') {
      const file = dice.pick(this.files);
      return dice.oneIn(3) ? file.subarray(0, dice.below(file.length)) : file;
    }
    const nearby = toInstant(Date.now() + (dice.below(7) - 3) * DAY);
    if (dice.oneIn(2)) return format === 'date' ? nearby.slice(0, 10) : nearby;
    return dice.pick(EDGES[format]);
  }

  #text({ minLength = 0, maxLength = 20, pattern }) {
    const { dice } = this;
    if (pattern) return `C${dice.below(50)}`;
    const pieces = Array.from({ length: 1 + dice.below(4) }, () => dice.pick(PIECES));
    const length = dice.oneIn(3) ? maxLength : minLength + dice.below(12);
    return [...pieces.join('').repeat(length)].slice(0, length).join('');
  }

  #alteredCursor() {
    const { dice } = this;
    const others = [...MISFITS, ...Object.values(EDGES).flat(), Number.MAX_SAFE_INTEGER];
    const position = JSON.parse(Buffer.from(this.cursor, 'base64url'));
    return toCursor(position.map((value) => (dice.oneIn(3) ? dice.pick(others) : value)));
  }
}
