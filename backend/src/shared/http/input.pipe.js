import { Refusal } from '@lanetend/rules';
import { StandardSchemaValidationPipe } from '@nestjs/common';

/** Holds each input of a route to its schema, and refuses it by the names of its bad fields. */
export class InputPipe extends StandardSchemaValidationPipe {
  constructor() {
    super({ exceptionFactory: (issues) => new Refusal('invalid', { issues }) });
  }

  transform(value, metadata) {
    return super.transform(value, metadata).catch((error) => {
      // A part of the path is checked alone, so its issue does not name it.
      throw metadata.type === 'param' ? Refusal.ofField(metadata.data, 'malformed') : error;
    });
  }
}
