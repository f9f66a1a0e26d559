import { REFUSALS } from '@lanetend/rules';
import { applyDecorators } from '@nestjs/common';
import { ApiOperation, ApiResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import * as z from 'zod';

import { VERSION } from '../config/package.js';

const refusalReply = z
  .looseObject({
    code: z.enum(Object.keys(REFUSALS)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Refusal' });

/** Documents a route. `reply` is its Zod schema, a media type, or nothing for an empty reply. */
export const Documented = (summary, reply) =>
  applyDecorators(
    ApiOperation({ summary }),
    ApiResponse({
      status: '2XX',
      description: 'Success',
      ...(typeof reply === 'string' ? { content: { [reply]: {} } } : { standardSchema: reply }),
    }),
    ApiResponse({ status: 'default', description: 'Refusal', standardSchema: refusalReply }),
  );

/** Serves the pages at /docs and the document at /docs-json, made when first asked for. */
export function serveOpenApi(app) {
  const outline = new DocumentBuilder()
    .setTitle('Lanetend')
    .setVersion(VERSION)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: 'Lanetend API',
  });
}
