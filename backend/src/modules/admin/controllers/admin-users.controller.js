import { userInput, userPatch } from '@lanetend/rules';
import { Bind, Body, Controller, Dependencies, Get, Patch, Post } from '@nestjs/common';

import { Actor, PathId } from '../../../shared/http/decorators.js';
import { Documented } from '../../../shared/http/openapi.js';
import { listOf } from '../../../shared/http/paging.js';
import { userReply } from '../../accounts/dto/accounts.dto.js';
import { AdminUsersService } from '../services/admin-users.service.js';

@Controller('admin/users')
@Dependencies(AdminUsersService)
export class AdminUsersController {
  constructor(users) {
    this.users = users;
  }

  @Get()
  @Documented('List every account of the installation', listOf(userReply))
  @Bind(Actor())
  list(actor) {
    return this.users.list(actor);
  }

  @Post()
  @Documented('Add an account, whose password must be changed at first sign-in', userReply)
  @Bind(Actor(), Body({ schema: userInput }))
  add(actor, input) {
    return this.users.add(actor, input);
  }

  @Patch(':id')
  @Documented('Change or deactivate an account, or reset its password', userReply)
  @Bind(Actor(), PathId(), Body({ schema: userPatch }))
  change(actor, id, patch) {
    return this.users.change(actor, id, patch);
  }
}
