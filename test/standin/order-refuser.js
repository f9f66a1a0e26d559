import { Refusal } from '@lanetend/rules';

/** A Nest interceptor that turns down chosen new orders as invalid. */
export class OrderRefuser {
  #chosen = [];

  /** Chooses every order that has these fields, such as `{ id }` or `{ description }`. */
  refuse(fields) {
    this.#chosen.push(Object.entries(fields));
  }

  stop() {
    this.#chosen = [];
  }

  intercept(context, next) {
    const { method, path, body } = context.switchToHttp().getRequest();
    const matches = (fields) => fields.every(([name, value]) => body?.[name] === value);
    if (method === 'POST' && path === '/api/orders' && this.#chosen.some(matches)) {
      throw Refusal.ofField('description', 'malformed');
    }
    return next.handle();
  }
}
