import { FIELD_PROBLEMS } from './fieldProblems.js';
import { REFUSALS } from './refusalCatalogue.js';

/** Fills the `{name}` places of a `{ zh, en }` entry. */
export const phrase = (entry, locale, values = {}) =>
  entry[locale].replace(/\{(\w+)\}/g, (_, name) => values[name]);

/** A problem with one member of a list of plain values is reported on the list. */
const fieldName = (path) => (typeof path.at(-1) === 'number' ? path.slice(0, -1) : path).join('.');

/** Zod issues → `{ field: message }`, keeping each field's first problem. */
export function fieldMessages(issues, locale) {
  const fields = {};
  for (const issue of issues) {
    const entry = FIELD_PROBLEMS[issue.message] ?? FIELD_PROBLEMS.malformed;
    fields[fieldName(issue.path ?? []) || 'body'] ??= phrase(entry, locale, {
      ...issue,
      ...issue.params,
    });
  }
  return fields;
}

/** A problem with a field, in the shape of a Zod issue. */
export const fieldIssue = (field, problem, params) => ({
  code: 'custom',
  path: field.split('.'),
  message: problem,
  params,
});

/** A request that the rules turn down. It is worded only once the reader's language is known. */
export class Refusal extends Error {
  /** `values` fill the message, `issues` become `fields`, and `extra` joins the reply as it is. */
  constructor(code, { values, issues, extra } = {}) {
    super(code);
    Object.assign(this, { code, status: REFUSALS[code].status, values, issues, extra });
  }

  static ofField(field, problem, code = 'invalid') {
    return new Refusal(code, { issues: [fieldIssue(field, problem)] });
  }

  toBody(locale) {
    return {
      code: this.code,
      message: phrase(REFUSALS[this.code], locale, this.values),
      ...(this.issues && { fields: fieldMessages(this.issues, locale) }),
      ...this.extra,
    };
  }
}

/** Returns the clean value, or throws an `invalid` refusal that names the fields. */
export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal('invalid', { issues: result.error.issues });
  return result.data;
}
