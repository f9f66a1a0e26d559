/**
 * A request that did not succeed. Its `kind` is one of:
 * - `refused`: our server said no, with a `code`, a `message` fit to show and perhaps `fields`.
 * - `unreachable`: nothing answered.
 * - `foreign`: something else answered, such as a proxy or a Wi-Fi login page.
 */
export class RequestFailure extends Error {
  constructor(kind, { status, body } = {}) {
    super(body?.message ?? kind);
    Object.assign(this, { kind, status, body, code: body?.code, fields: body?.fields });
  }
}
