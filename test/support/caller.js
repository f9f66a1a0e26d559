const isRaw = (body) =>
  typeof body === 'string' || body instanceof FormData || body instanceof Uint8Array;

async function readBody(response) {
  const type = response.headers.get('Content-Type') ?? '';
  if (type.includes('json')) return response.json();
  if (type.includes('event-stream')) return response.body.cancel();
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : null;
}

/** A multipart form. A Buffer among the values becomes a file. */
export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined)
      form.set(name, value instanceof Uint8Array ? new Blob([value]) : value);
  }
  return form;
}

/** Calls the API of the server at `url`, with a token or as a stranger. Paths leave out `/api`. */
export function callerOf(url, token) {
  /** Returns `{ status, headers, body }`, whatever the status. */
  async function call(method, path, { query = {}, body, headers } = {}) {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value != null));
    const isJson = body !== undefined && !isRaw(body);
    const response = await fetch(`${url}/api${path}${search.size > 0 ? `?${search}` : ''}`, {
      method,
      headers: {
        'Accept-Language': 'en',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  /** Returns the body. A refusal is thrown, as an error with its `status`, `code` and `body`. */
  async function succeed(method, path, options) {
    const { status, body } = await call(method, path, options);
    if (status < 300) return body;
    const error = new Error(`${method} ${path} answered ${status} ${JSON.stringify(body)}`);
    throw Object.assign(error, { status, code: body?.code, body });
  }

  return {
    url,
    token,
    call,
    get: (path, query) => succeed('GET', path, { query }),
    post: (path, body) => succeed('POST', path, { body }),
    patch: (path, body) => succeed('PATCH', path, { body }),
    delete: (path) => succeed('DELETE', path),
  };
}

/** `ok`, or the code with which a call was refused. */
export const outcomeOf = (request) =>
  request.then(
    () => 'ok',
    (error) => error.body?.code ?? Promise.reject(error),
  );
