import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  HttpStatus,
  Post,
  Query,
} from '@nestjs/common';

import { Actor } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { messagesQuery, messagesReply, readInput } from '../dto/push.dto.js';
import { InboxService } from '../services/inbox.service.js';

@Controller('messages')
@Dependencies(InboxService)
export class MessagesController {
  constructor(inbox) {
    this.inbox = inbox;
  }

  @Get()
  @Documented('List my messages, newest first, in my account’s language', messagesReply)
  @Bind(Actor(), Query({ schema: messagesQuery }))
  list(actor, query) {
    return this.inbox.list(actor, query);
  }

  @Post('read')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Documented('Mark a message and all before it as read')
  @Bind(Actor(), Body({ schema: readInput }))
  markRead(actor, { upToId }) {
    return this.inbox.markRead(actor, upToId);
  }
}
