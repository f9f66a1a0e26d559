import { LIMITS } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Post, Res } from '@nestjs/common';
import { create as contentDisposition } from 'content-disposition';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { sendStoredFile } from '../../../shared/http/send-stored-file.js';
import { Upload, UploadedBytes } from '../../../shared/http/uploads.js';
import { fileReply, fileUpload } from '../dto/files.dto.js';
import { FilesService } from '../services/files.service.js';

/** The title, ending as the content demands, so that a saved copy opens as what it is. */
function fileNameOf({ title, mime }) {
  const ending = `.${mime.split('/')[1]}`;
  const name = title.replace(/[/\\\p{Cc}]/gu, '_');
  return name
    .toLowerCase()
    .replace(/\.jpg$/, '.jpeg')
    .endsWith(ending)
    ? name
    : name + ending;
}

@Controller('files')
@Dependencies(FilesService)
export class FilesController {
  constructor(files) {
    this.files = files;
  }

  @Post()
  @Upload(LIMITS.fileBytes)
  @Documented('Upload a PDF or an image, to attach to equipment or a contract', fileReply)
  @Bind(Actor(), Body({ schema: fileUpload }), UploadedBytes())
  upload(actor, input, bytes) {
    return this.files.upload(actor, input, bytes);
  }

  @Get(':id')
  @Documented('Read a file, if you may read what it is attached to', '*/*')
  @Bind(Actor(), PathId(), Res())
  async read(actor, id, response) {
    const file = await this.files.open(actor, id);
    response.set('Content-Disposition', contentDisposition(fileNameOf(file), { type: 'inline' }));
    await sendStoredFile(response, file);
  }
}
