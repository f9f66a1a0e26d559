import { parseInput } from '@lanetend/rules';
import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  Headers,
  HttpCode,
  HttpStatus,
  Post,
  Res,
} from '@nestjs/common';
import { ApiHeader } from '@nestjs/swagger';

import { Actor, PathId, SignInId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { deviceInput, deviceReply, streamHeaders } from '../dto/push.dto.js';
import { DevicesService } from '../services/devices.service.js';
import { EventStream } from '../services/event-stream.js';
import { StreamsService } from '../services/streams.service.js';

@Controller('devices')
@Dependencies(DevicesService, StreamsService)
export class DevicesController {
  constructor(devices, streams) {
    this.devices = devices;
    this.streams = streams;
  }

  @Post()
  @Documented('Register this installation for push, in place of its last user', deviceReply)
  @Bind(Actor(), SignInId(), Body({ schema: deviceInput }))
  register(actor, signInId, { pushClientId }) {
    return this.devices.register(actor, { signInId, pushClientId });
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  @Documented('Make a registration inactive')
  @Bind(Actor(), PathId())
  unregister(actor, id) {
    return this.devices.unregister(actor, id);
  }

  @Get(':id/stream')
  @Documented('Hear `message` and `changed` events', 'text/event-stream')
  @ApiHeader({ name: 'Last-Event-ID', description: 'Replays what was missed after this message' })
  @Bind(Actor(), SignInId(), PathId(), Headers(), Res())
  stream(actor, signInId, deviceId, headers, response) {
    const { 'last-event-id': lastMessageId } = parseInput(streamHeaders, headers);
    const listener = { userId: actor.id, signInId, deviceId, lastMessageId };
    return this.streams.serve(new EventStream(response), listener);
  }
}
