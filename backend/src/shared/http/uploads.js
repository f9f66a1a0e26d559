import { KB, Refusal } from '@lanetend/rules';
import {
  applyDecorators,
  Dependencies,
  Injectable,
  SetMetadata,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import { race } from 'rxjs';
import * as z from 'zod';

import { tooLarge, waitUntilOversized } from './body-size.js';

const TEXT_FIELDS = { fields: 16, fieldSize: 4 * KB };

const getMaxFormBytes = (maxFileBytes) => maxFileBytes + TEXT_FIELDS.fields * TEXT_FIELDS.fieldSize;

/** An interceptor that refuses a form of unannounced length as soon as it is too large. */
const refuseOversizedForm = (maxFileBytes) => ({
  intercept(context, next) {
    const request = context.switchToHttp().getRequest();
    const refusal = waitUntilOversized(request, getMaxFormBytes(maxFileBytes)).then(() => {
      throw tooLarge(maxFileBytes);
    });
    return race(refusal, next.handle());
  },
});

/** The route takes a multipart form with one `file` of at most `maxBytes`. */
export const Upload = (maxBytes) =>
  applyDecorators(
    SetMetadata(Upload, maxBytes),
    ApiConsumes('multipart/form-data'),
    UseInterceptors(
      refuseOversizedForm(maxBytes),
      FileInterceptor('file', { limits: { ...TEXT_FIELDS, fileSize: maxBytes } }),
    ),
  );

/** The schema of such a form's text fields. `file` is there for the API's documentation. */
export const uploadForm = (fields) =>
  z.object({ ...fields, file: z.string().meta({ format: 'binary' }).optional() });

/** The uploaded file as a Buffer. Its name and stated type are the sender's claims, and are dropped. */
export const UploadedBytes = () =>
  UploadedFile({
    transform(file) {
      if (!file) throw Refusal.ofField('file', 'required');
      return file.buffer;
    },
  });

/** Refuses an upload that announces too many bytes, before any of them is read. */
@Injectable()
@Dependencies(Reflector)
export class UploadSizeGuard {
  constructor(reflector) {
    this.reflector = reflector;
  }

  canActivate(context) {
    const maxBytes = this.reflector.get(Upload, context.getHandler());
    if (!maxBytes) return true;

    const request = context.switchToHttp().getRequest();
    request.uploadLimit = maxBytes;
    if (Number(request.get('Content-Length')) > getMaxFormBytes(maxBytes)) throw tooLarge(maxBytes);
    return true;
  }
}
