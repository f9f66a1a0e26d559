/** Something that went wrong on the phone itself. The string `failures.<code>` words it. */
export class LocalFailure extends Error {
  kind = 'local';

  constructor(code, options) {
    super(code, options);
    this.code = code;
  }
}

/** Waits for `work`, and reports any way in which it fails under `code`. */
export async function failingAs(code, work) {
  try {
    return await work();
  } catch (cause) {
    throw new LocalFailure(code, { cause });
  }
}
